import {
    buildCycle,
    ENERGY,
    GREENHOUSE,
    HOMELAB,
    KITCHEN,
    LONGEST_DASHBOARD,
} from '../helpers/configFixtures';
import { pressButton } from '../playwright/controls';
import { expect, test } from '../playwright/fixtures';

const dashboards = [KITCHEN, ENERGY, GREENHOUSE, HOMELAB];
const cycle = buildCycle([KITCHEN, ENERGY, GREENHOUSE], [60, 40, 20]);
const longestDashboards = [LONGEST_DASHBOARD, ...dashboards];
const longestCycle = buildCycle(longestDashboards, [3599, 10, 3600, 1800, 90], {
    dimMode: 'disabledWhileCycling',
    preload: false,
});

const STATES = {
    running: { isPro: true, config: { dashboards, cycle } },
    longest: { isPro: true, config: { dashboards: longestDashboards, cycle: longestCycle } },
    empty: { isPro: true, config: { dashboards } },
    'too-few-entries': { isPro: true, config: { dashboards, cycle: buildCycle([KITCHEN]) } },
    'too-few-dashboards': { isPro: true, config: { dashboards: [KITCHEN] } },
    free: { isPro: false, config: { dashboards: [KITCHEN] } },
    lapsed: { isPro: false, config: { dashboards, cycle } },
};

async function openCycleEditor({ page, openApp }, state) {
    await openApp({ route: '/cycle', ...state });
    await expect(page.getByText('Cycle dashboards')).toBeVisible();
}

for (const [stateName, state] of Object.entries(STATES)) {
    test(`Cycle Editor: ${stateName}`, async ({ page, openApp, captureScreen }) => {
        await openCycleEditor({ page, openApp }, state);
        await captureScreen(`cycle-${stateName}`, { settleMs: 800 });
    });
}

test('Cycle Editor: options and a typed duration', async ({ page, openApp, captureScreen }) => {
    await openCycleEditor({ page, openApp }, STATES.running);
    await captureScreen('cycle-options', { scrollTarget: page.getByText('Keep pages loaded') });
    await page.getByRole('button', { name: 'Time for Energy: 40 s' }).click();
    await page.getByLabel('Duration').fill('5');
    await pressButton(page, 'Set');
    await captureScreen('cycle-duration-invalid');
});
