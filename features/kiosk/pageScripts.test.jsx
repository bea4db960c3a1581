import { act } from '@testing-library/react-native';

import { ENERGY } from '../../test/helpers/configFixtures';
import { getVisibleDashboardUrl, renderKiosk } from '../../test/helpers/kioskDriver';
import { advanceTime } from '../../test/helpers/renderApp';

const MARKER_SCRIPT = 'window.marker = true;';

const renderWithScript = (injectScript, isPro = true) =>
    renderKiosk({ isPro, dashboard: { injectScript } });
const getMarker = (webViews) => webViews.getView().document.window.marker;

test.each([
    [`${ENERGY.url}/solar`, true],
    ['https://example.org/', undefined],
])('after a load of %s the script marker is %s', async (url, expectedMarker) => {
    const { webViews } = await renderWithScript(MARKER_SCRIPT);

    await act(() => webViews.getView().followLink(url));
    await advanceTime(100);

    expect(getMarker(webViews)).toBe(expectedMarker);
});

test('the script does not run on the free tier', async () => {
    const { webViews } = await renderWithScript(MARKER_SCRIPT, false);

    expect(getMarker(webViews)).toBeUndefined();
});

describe.each([
    ['const = 1;', 'Page script: SyntaxError: Unexpected token on line 1'],
    ['throw new Error("no header");', 'Page script: Error: no header'],
    ['await Promise.reject("denied");', 'Page script: denied'],
])('the script %j', (script, expectedMessage) => {
    test('logs its error', async () => {
        const { readLogMessages } = await renderWithScript(script);

        expect(readLogMessages()).toEqual([expectedMessage]);
    });

    test('does not block the page', async () => {
        await renderWithScript(script);

        expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
    });
});
