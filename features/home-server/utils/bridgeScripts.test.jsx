import { addExternalAuthParameter } from './bridgeScripts';

// The React Native presets install the `URL` that a phone has.
test.each([
    ['http://ha.local:8123/', 'http://ha.local:8123/?external_auth=1'],
    [
        'http://ha.local/a?kiosk&b=c%20d#popup',
        'http://ha.local/a?kiosk&b=c%20d&external_auth=1#popup',
    ],
    ['http://ha.local/?external_auth=1', 'http://ha.local/?external_auth=1'],
])('addExternalAuthParameter turns %s into %s', (url, expectedUrl) => {
    expect(addExternalAuthParameter(url)).toBe(expectedUrl);
});
