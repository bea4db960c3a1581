import * as fc from 'fast-check';

import { dashboardSchema } from '../../../utils/configSchema';
import { getCredentialRef, getLinkedServerUrl, linkDashboards } from './credentialRef';

const SERVER_URL = 'http://ha.local:8123';
const credentialRef = getCredentialRef(SERVER_URL);

test('every origin has a valid credentialRef', () => {
    const property = fc.property(
        fc.webUrl({ authoritySettings: { withIPv6: true, withPort: true } }),
        (url) => {
            fc.pre(URL.canParse(url));
            const originRef = getCredentialRef(new URL(url).origin);
            expect(dashboardSchema.shape.credentialRef.parse(originRef)).toBe(originRef);
        },
    );
    fc.assert(property, { seed: 1 });
});

test.each([
    ['http://ha.local:8123/wall-panel?a=1', SERVER_URL],
    ['https://ha.local:8123/', null],
    ['http://ha.local:8124/', null],
    ['http://ha.local.example.org:8123/', null],
    ['http://ha.local_3a8123/', null],
])('a dashboard at %s is linked to %s', (url, expectedUrl) => {
    expect(getLinkedServerUrl({ url, credentialRef })).toBe(expectedUrl);
});

describe('linkDashboards', () => {
    const target = { id: 'target', url: `${SERVER_URL}/a?b#c`, credentialRef: null };
    const linkTarget = (dashboards, serverUrl) =>
        linkDashboards({ dashboards }, target, serverUrl).dashboards;

    test('links the dashboard and those of its origin that use a sign-in', () => {
        const dashboards = [
            target,
            { id: 'imported', url: `${SERVER_URL}/`, credentialRef: 'unknown' },
            { id: 'plainPage', url: `${SERVER_URL}/local/map.html`, credentialRef: null },
            { id: 'otherServer', url: 'http://cabin.local/', credentialRef: 'cabin' },
        ];
        const refs = linkTarget(dashboards, SERVER_URL).map((dashboard) => dashboard.credentialRef);
        expect(refs).toEqual([credentialRef, credentialRef, null, 'cabin']);
    });

    test('moves the address to the origin that the server redirected to', () => {
        const [dashboard] = linkTarget([target], 'https://ha.example.org');
        expect(dashboard.url).toBe('https://ha.example.org/a?b#c');
    });
});

test('the longest host name has a valid credentialRef', () => {
    const longestRef = getCredentialRef(`https://${'a'.repeat(253)}:65535`);
    expect(dashboardSchema.shape.credentialRef.parse(longestRef)).toBe(longestRef);
});
