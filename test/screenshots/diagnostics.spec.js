import { ENERGY, KITCHEN, LONGEST_DASHBOARD, NEWS } from '../helpers/configFixtures';
import { buildDebugLogItems } from '../helpers/debugLogFixtures';
import { expect, test } from '../playwright/fixtures';

const ENTRIES = [
    { source: 'Energy', message: 'Server error 502', repeatCount: 12 },
    { level: 'info', message: 'The page is back.' },
    { message: 'The page froze' },
    {
        source: LONGEST_DASHBOARD.name,
        message: `Script error: Cannot read properties of null at ${LONGEST_DASHBOARD.url.slice('https://'.length)}`,
    },
];

test('diagnostics without events', async ({ page, openApp, captureScreen, sampleServer }) => {
    const dashboards = [{ ...KITCHEN, url: `${sampleServer.url}/home` }, NEWS];
    await openApp({ route: '/diagnostics', config: { dashboards } });
    await expect(page.getByText('Loaded')).toBeVisible();
    await captureScreen('diagnostics-empty');
});

test('diagnostics with a full log', async ({ page, openApp, captureScreen }) => {
    await openApp({
        route: '/diagnostics',
        isPro: true,
        config: { dashboards: [ENERGY, LONGEST_DASHBOARD, NEWS] },
        storageItems: buildDebugLogItems(Array(50).fill(ENTRIES).flat()),
    });
    await expect(page.getByText('Failed', { exact: true })).toBeVisible();
    await captureScreen('diagnostics-events');
    const clearButton = page.getByRole('button', { name: 'Clear events' });
    await captureScreen('diagnostics-events-end', { scrollTarget: clearButton });
    await clearButton.click();
    await captureScreen('diagnostics-clear');
});
