import * as fc from 'fast-check';

import { codeSchema, hubUrlSchema } from './hubFieldSchemas';

describe('hubUrlSchema', () => {
    test.each([
        [' Hub.local:8700 ', 'http://hub.local:8700'],
        ['hub.example.org', 'https://hub.example.org'],
        ['https://home.example.org/Duskpanel/', 'https://home.example.org/Duskpanel'],
        ['http://nas:8700/?from=mail#top', 'http://nas:8700'],
        ['http://nas/hub/api/v1/health', 'http://nas/hub'],
    ])('normalizes %j to %s', (text, expectedUrl) => {
        expect(hubUrlSchema.parse(text)).toBe(expectedUrl);
    });

    test.each([
        ['owner:secret@hub.local', /user name and password/],
        ['hub.local::8700', /one colon/],
    ])('rejects %j with its cause', (text, expectedMessage) => {
        expect(hubUrlSchema.safeParse(text).error.issues[0].message).toMatch(expectedMessage);
    });

    test('is idempotent', () => {
        const assertIdempotence = (url) => {
            const { data: hubUrl } = hubUrlSchema.safeParse(url);
            fc.pre(hubUrl !== undefined);
            expect(hubUrlSchema.parse(hubUrl)).toBe(hubUrl);
        };
        fc.assert(fc.property(fc.webUrl({ withQueryParameters: true }), assertIdempotence), {
            seed: 1,
        });
    });
});

describe('codeSchema', () => {
    test.each(['K7QM-2XWD', ' k7qm 2xwd ', 'K7QM–2XWD', 'Ｋ７ＱＭ２ＸＷＤ'])(
        'normalizes %j',
        (text) => {
            expect(codeSchema.parse(text)).toBe('K7QM2XWD');
        },
    );

    test('rejects an incomplete code', () => {
        expect(codeSchema.safeParse('K7QM-2X').success).toBe(false);
    });
});
