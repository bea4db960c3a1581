import { KITCHEN, LONGEST_DASHBOARD } from '../helpers/configFixtures';
import { expect, test } from '../playwright/fixtures';
import {
    dragMouse,
    shortenTimeout,
    waitForOverlayOpacity,
    waitForPages,
} from '../playwright/kioskPage';

const buildConfig = (url, settings) => ({ dashboards: [{ ...KITCHEN, url }], settings });

test('first visit', async ({ page, openApp, sampleServer, captureScreen }) => {
    await openApp({ config: buildConfig(sampleServer.url), hasSeenGestureHint: false });
    await waitForPages(page);
    await captureScreen('kiosk-gesture-hint');

    await page.getByRole('button', { name: 'Got it' }).click();
    await captureScreen('kiosk-awake');

    await dragMouse(page, [180, 10], [180, 200]);
    await captureScreen('kiosk-pull-to-refresh');
});

test('dimmed', async ({ page, openApp, sampleServer, captureScreen }) => {
    await shortenTimeout(page, 15_000, 500);
    await openApp({ config: buildConfig(sampleServer.url, { idleSec: 15 }) });
    await waitForOverlayOpacity(page, 0.8);
    await captureScreen('kiosk-dimmed');
});

test('another site', async ({ page, openApp, pageServer, sampleServer, captureScreen }) => {
    await openApp({ config: buildConfig(pageServer.getPageUrls(1)[0]) });
    await waitForPages(page);
    await page.frames()[1].evaluate((url) => location.assign(url), `${sampleServer.url}/energy`);
    await expect(page.getByRole('button', { name: 'Back to dashboard' })).toBeVisible();
    await captureScreen('kiosk-other-site');
});

test('loading', async ({ page, openApp, pageServer, captureScreen }) => {
    pageServer.setMode('unresponsive');
    await openApp({ config: buildConfig(pageServer.url) });
    await expect(page.getByText('Opening Kitchen')).toBeVisible();
    await captureScreen('kiosk-loading');
});

const ERROR_STATES = {
    'kiosk-offline': [
        /not connected/,
        { config: { dashboards: [KITCHEN] }, fakes: { network: { isConnected: false } } },
    ],
    'kiosk-unreachable': [/Nothing answered/, { config: { dashboards: [LONGEST_DASHBOARD] } }],
    'kiosk-signed-out': [
        /is signed out/,
        { config: { dashboards: [{ ...KITCHEN, credentialRef: 'missing' }] } },
    ],
    'storage-unreadable': [/can’t be read/, { storageItems: { 'duskpanel.config': '{' } }],
    'storage-newer-version': [/newer Duskpanel/, { config: { schemaVersion: 2 } }],
};

for (const [name, [expectedText, appOptions]] of Object.entries(ERROR_STATES)) {
    test(name, async ({ page, openApp, captureScreen }) => {
        await openApp(appOptions);
        await expect(page.getByText(expectedText)).toBeVisible();
        await captureScreen(name);
    });
}

test('render error', async ({ page, openApp, captureScreen }) => {
    await openApp({ config: { dashboards: [KITCHEN] } });
    await expect(page.getByText(/Nothing answered/)).toBeVisible();
    await page.evaluate(() => {
        const { appLifecycle } = window.duskpanel;
        appLifecycle.getIsForeground = () => {
            throw new Error('Injected render failure');
        };
        appLifecycle.setIsForeground(false);
    });
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen('error-recovery');
});
