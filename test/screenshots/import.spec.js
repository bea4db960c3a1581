import { TEMPLATES } from '../../constants/templates';
import {
    buildCycle,
    ENERGY,
    GREENHOUSE,
    HOMELAB,
    KITCHEN,
    LONGEST_DASHBOARD,
    NEWS,
} from '../helpers/configFixtures';
import { buildExportFileText } from '../helpers/exportFileFixtures';
import { expect, test } from '../playwright/fixtures';

const { injectScript } = TEMPLATES.dash5;
const SETTINGS = { route: '/settings', config: { dashboards: [KITCHEN, ENERGY] }, isPro: true };

async function chooseFile(page, buttonName, fields) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: buttonName }).click();
    await (
        await fileChooser
    ).setFiles({
        name: 'duskpanel-setup-2027-01-09.json',
        mimeType: 'application/json',
        buffer: Buffer.from(buildExportFileText(fields)),
    });
}

test('export', async ({ page, openApp, captureScreen }) => {
    await openApp(SETTINGS);
    await page.getByRole('button', { name: 'Export setup' }).click();
    await captureScreen('export');
    await page.evaluate(() => {
        window.duskpanel.files.shareTextFile = () => Promise.reject(new Error('Storage full'));
    });
    await page.getByRole('button', { name: 'Share file' }).click();
    await captureScreen('export-failed', { scrollTarget: page.getByRole('alert') });
});

test('import without a usable file', async ({ page, openApp, captureScreen }) => {
    await openApp(SETTINGS);
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Import setup' }).click();
    await (
        await fileChooser
    )
        .element()
        .evaluate((input) => input.dispatchEvent(new Event('cancel')));
    await captureScreen('import-no-file');
    await chooseFile(page, 'Choose a file', {
        dashboards: [{ ...LONGEST_DASHBOARD, url: 'nas::3000' }],
    });
    await expect(page.getByText('This setup can’t be used')).toBeVisible();
    await captureScreen('import-refused');
});

test('import review', async ({ page, openApp, captureScreen }) => {
    await openApp(SETTINGS);
    await chooseFile(page, 'Import setup', {
        dashboards: [
            KITCHEN,
            { ...ENERGY, reloadIntervalSec: 600 },
            { ...GREENHOUSE, injectScript },
        ],
        settings: { idleSec: 60, dimLevel: 0.9, nightEnabled: true },
    });
    await captureScreen('import-review');
    await page.getByRole('button', { name: 'Script for Greenhouse' }).click();
    await captureScreen('import-script');
});

test('import review without changes', async ({ page, openApp, captureScreen }) => {
    await openApp(SETTINGS);
    await chooseFile(page, 'Import setup', SETTINGS.config);
    await captureScreen('import-unchanged');
    await page.getByRole('button', { name: 'Apply this setup' }).click();
    await captureScreen('import-applied');
});

test('import review of the longest content on the free tier', async ({
    page,
    openApp,
    captureScreen,
}) => {
    const dashboards = [
        { ...KITCHEN, credentialRef: 'other-device' },
        {
            ...LONGEST_DASHBOARD,
            injectScript,
            basicLoginRef: 'other-device',
            allowInsecureLocal: true,
        },
        { ...HOMELAB, url: 'http://viewer:secret@nas.local:3000/' },
        GREENHOUSE,
        NEWS,
    ];
    await openApp({ ...SETTINGS, isPro: false });
    await chooseFile(page, 'Import setup', {
        dashboards,
        cycle: buildCycle(dashboards),
        settings: { nightStart: '21:30', overlayColor: '#331400', proximityEnabled: true },
    });
    await captureScreen('import-longest');
    await captureScreen('import-longest-settings', {
        scrollTarget: page.getByText('In the cycle'),
    });
});
