import * as fc from 'fast-check';

import { MAX_URL_LENGTH } from '../../../constants/limits';
import { TEMPLATE_IDS } from '../../../constants/templates';
import { parseTemplateAddress } from './templateAddress';

const HIDE_PARAMETERS = '_dash.hideTimePicker=true&_dash.hideVariables=true&_dash.hideLinks=true';
const GRAFANA_QUERY = `?kiosk=1&refresh=1m&${HIDE_PARAMETERS}`;

test.each([
    ['homeauto', 'http://nas.local:8123/'],
    ['graphs', `http://nas.local:3000/${GRAFANA_QUERY}`],
    ['dash1', 'http://nas.local:3000/'],
    ['dash2', 'http://nas.local:7575/'],
    ['dash3', 'http://nas.local:4000/'],
    ['dash4', 'http://nas.local:8080/'],
    ['dash5', 'http://nas.local:1880/dashboard'],
    ['custom', 'http://nas.local/'],
])('template %s completes a bare local host to %s', (templateId, expectedUrl) => {
    expect(parseTemplateAddress('nas.local', templateId).url).toBe(expectedUrl);
});

test.each([
    [' NAS/ ', 'http://nas:7575/'],
    ['[fd00::20]', 'http://[fd00::20]:7575/'],
    ['owner:secret@192.168.1.20', 'http://192.168.1.20:7575/'],
])('adds the port to the bare host "%s"', (addressText, expectedUrl) => {
    expect(parseTemplateAddress(addressText, 'dash2').url).toBe(expectedUrl);
});

test.each([
    ['a scheme', 'http://nas.local', 'http://nas.local/'],
    ['a port', 'nas.local:9000', 'http://nas.local:9000/'],
    ['the default port', 'nas.local:80', 'http://nas.local/'],
    ['a path', 'nas.local/homarr', 'http://nas.local/homarr'],
    ['a public host', 'homarr.example.org', 'https://homarr.example.org/'],
])('adds no port to an address with %s', (_description, addressText, expectedUrl) => {
    expect(parseTemplateAddress(addressText, 'dash2').url).toBe(expectedUrl);
});

test('adds only the query to a complete Grafana address', () => {
    const url = 'https://grafana.example.org/d/x';
    expect(parseTemplateAddress(url, 'graphs').url).toBe(url + GRAFANA_QUERY);
});

test('keeps a typed path', () => {
    expect(parseTemplateAddress('nas:1880/ui', 'dash5').url).toBe('http://nas:1880/ui');
});

test('keeps typed parameters, their encoding and the fragment', () => {
    const url = 'http://nas:3000/d/x?kiosk&refresh=5s&var-room=a%20b,c';
    expect(parseTemplateAddress(`${url}#top`, 'graphs').url).toBe(`${url}&${HIDE_PARAMETERS}#top`);
});

test('returns the login of the typed address', () => {
    expect(parseTemplateAddress('owner:secret@nas', 'dash1').basicAuth).toEqual({
        username: 'owner',
        password: 'secret',
    });
});

test('refuses an address that the additions take past the length limit', () => {
    const addressText = 'http://nas:3000/'.padEnd(MAX_URL_LENGTH, 'a');
    expect(parseTemplateAddress(addressText, 'graphs').error).toMatch(/too long/);
});

test('completing an address is idempotent', () => {
    const urls = fc.webUrl({ withQueryParameters: true, withFragments: true });
    fc.assert(
        fc.property(urls, fc.constantFrom(...TEMPLATE_IDS), (addressText, templateId) => {
            const { url } = parseTemplateAddress(addressText, templateId);
            fc.pre(url !== undefined);
            expect(parseTemplateAddress(url, templateId).url).toBe(url);
        }),
        { seed: 1 },
    );
});
