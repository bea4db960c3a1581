import { isLocalNetworkHost } from './localNetwork';

test.each([
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.1',
    '172.31.255.255',
    '192.168.1.20',
    '169.254.0.1',
    '100.64.0.1',
    '100.127.0.1',
    '[::1]',
    '[fd00::20]',
    '[fe80::1]',
    'nas',
    'ha.local',
    'ha.local.',
    'ha.lan',
    'ha.internal',
    'ha.home.arpa',
])('%s is local', (hostname) => {
    expect(isLocalNetworkHost(hostname)).toBe(true);
});

test.each([
    '',
    '8.8.8.8',
    '172.15.0.1',
    '172.32.0.1',
    '100.63.0.1',
    '100.128.0.1',
    '[2001:db8::1]',
    '[fd::1]',
    'example.org',
    'ha.local.example.org',
    '192.168.1.20.example.org',
    'example.plan',
])('%j is not local', (hostname) => {
    expect(isLocalNetworkHost(hostname)).toBe(false);
});
