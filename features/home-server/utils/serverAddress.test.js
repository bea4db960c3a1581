import { mergeServers, parseDiscoveredServer, serverFormSchema } from './serverAddress';

describe('serverFormSchema', () => {
    test.each([
        [' HomeAssistant.local:8123 ', ['http://homeassistant.local:8123']],
        ['http://ha.local:8123/lovelace/0?edit=1', ['http://ha.local:8123']],
        ['ha.local', ['http://ha.local', 'http://ha.local:8123']],
        ['ha.example.org', ['https://ha.example.org', 'https://ha.example.org:8123']],
    ])('reads %j as %j', (address, candidateUrls) => {
        expect(serverFormSchema.parse({ address })).toEqual({ candidateUrls });
    });

    test.each([
        ['', 'Enter an address.'],
        ['ha.local::8123', 'Use one colon'],
        ['owner:secret@ha.local', 'Leave out the user name'],
    ])('rejects %j', (address, expectedText) => {
        const { issues } = serverFormSchema.safeParse({ address }).error;
        expect(issues).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
    });
});

describe('parseDiscoveredServer', () => {
    const service = {
        name: 'Home',
        host: 'ha.local.',
        port: 8123,
        addresses: ['fe80::1', '10.0.0.5'],
    };

    test.each([
        [
            { txt: { internal_url: 'http://ha.lan:8123/' } },
            ['http://ha.lan:8123', 'http://10.0.0.5:8123'],
        ],
        [{ txt: { internal_url: 'https://ha.example.org' } }, ['https://ha.example.org']],
        [{ txt: { internal_url: 'javascript:alert(1)' } }, ['http://10.0.0.5:8123']],
        [{ txt: { internal_url: '' }, port: 80 }, ['http://10.0.0.5']],
        [{ addresses: ['fe80::1'] }, ['http://ha.local:8123']],
    ])('reads %j as %j', (fields, expectedUrls) => {
        expect(parseDiscoveredServer({ ...service, ...fields }).candidateUrls).toEqual(
            expectedUrls,
        );
    });

    test('ignores a service with no address', () => {
        expect(parseDiscoveredServer({ name: 'Home', port: 8123 })).toBeNull();
    });
});

test('mergeServers lists a signed-in server once, at the origin of its credential', () => {
    const server = {
        id: 'uuid',
        name: 'Home',
        candidateUrls: ['http://ha.lan', 'http://10.0.0.5'],
    };
    expect(mergeServers([server], ['http://10.0.0.5'])).toMatchObject([
        { name: 'Home', candidateUrls: ['http://10.0.0.5'], isSignedIn: true },
    ]);
});
