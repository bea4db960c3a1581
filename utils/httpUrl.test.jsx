// This runs under the phone presets, where `URL` is Expo's implementation and not Node's.
import * as fc from 'fast-check';

import { MAX_URL_LENGTH } from '../constants/limits';
import { getUrlOrigin, parseHttpUrl } from './httpUrl';

test.each([
    ['http://nas:8039/', 'http://nas:8039/'],
    ['Https://Home.example/Path', 'https://home.example/Path'],
    [' grafana.local:3000 ', 'http://grafana.local:3000/'],
    ['https://my_home.example.org', 'https://my_home.example.org/'],
    ['example.org/board', 'https://example.org/board'],
    ['nas', 'http://nas/'],
    ['data:8080', 'http://data:8080/'],
    ['192.168.1.20:3000', 'http://192.168.1.20:3000/'],
    ['192.168.001.020', 'http://192.168.1.20/'],
    ['[FD00::20]:3000', 'http://[fd00::20]:3000/'],
    ['https://example.org:443', 'https://example.org/'],
    ['küche.local', 'http://xn--kche-0ra.local/'],
    ['nas?Kiosk=1#Top', 'http://nas/?Kiosk=1#Top'],
    ['nas/d?var={a,b}&to=x@y.org', 'http://nas/d?var={a,b}&to=x@y.org'],
    ['nas/go?next=https://example.org', 'http://nas/go?next=https://example.org'],
    ['nas:3000/@ann?to=x@y.org', 'http://nas:3000/@ann?to=x@y.org'],
    ['nas/living room', 'http://nas/living%20room'],
    ['\u200Bhttp://nas/\n', 'http://nas/'],
])('normalizes %j to %s', (urlText, expectedUrl) => {
    expect(parseHttpUrl(urlText)).toEqual({ url: expectedUrl, basicAuth: null });
});

test.each([
    ['', /Enter an address/],
    ['http://ha.local::8123', /one colon/],
    ['ftp://nas', /Only addresses that start with http/],
    ['javascript:alert(1)', /Only addresses that start with http/],
    ['mailto:owner@example.org', /Only addresses that start with http/],
    ['http:/nas', /exactly http/],
    ['http//nas', /exactly http/],
    ['http://http://nas', /exactly http/],
    ['http://', /Add a host name/],
    ['http://admin:2024#pw@nas.local', /Page login/],
    ['admin:12/ab@nas.local', /Page login/],
    ['my nas', /Remove the space/],
    ['nas..local', /dot or symbol/],
    ['nas\\@example.org', /dot or symbol/],
    ['nas:70000', /port must be/],
    ['nas:web', /port must be/],
    ['192.168.1', /four numbers/],
    ['192.168.1.300', /four numbers/],
    ['fd00::20', /in brackets/],
])('rejects %j with its cause', (urlText, expectedError) => {
    expect(parseHttpUrl(urlText)).toEqual({ error: expect.stringMatching(expectedError) });
});

test('rejects an address over the length limit', () => {
    expect(parseHttpUrl(`nas/${'a'.repeat(MAX_URL_LENGTH)}`).error).toMatch(/too long/);
});

test.each([
    ['http://ann:secret@nas/', 'secret'],
    ['ann:p%40ss@nas', 'p@ss'],
    ['ann:p@s:s@nas', 'p@s:s'],
    ['ann:100%@nas', '100%'],
])('moves the login of %s out of the URL', (urlText, password) => {
    expect(parseHttpUrl(urlText)).toEqual({
        url: 'http://nas/',
        basicAuth: { username: 'ann', password },
    });
});

test('any text gives an error, or a URL that parses to itself', () => {
    const urlTexts = fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.string().map((text) => `nas${text}`),
        fc.webUrl({ withQueryParameters: true, withFragments: true }),
    );
    fc.assert(
        fc.property(urlTexts, (urlText) => {
            const { url, error } = parseHttpUrl(urlText);
            if (!error) expect(parseHttpUrl(url)).toEqual({ url, basicAuth: null });
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test.each(['about:blank', 'null', 'blob:http://nas/1', undefined])('%s has no origin', (url) => {
    expect(getUrlOrigin(url)).toBeNull();
});
