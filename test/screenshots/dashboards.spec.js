import {
    buildCycle,
    ENERGY,
    FIVE_DASHBOARDS,
    GREENHOUSE,
    HOMELAB,
    KITCHEN,
    LONGEST_DASHBOARD,
} from '../helpers/configFixtures';
import { enterText, getText, pressButton } from '../playwright/controls';
import { expect, test } from '../playwright/fixtures';

test('Onboarding', async ({ page, openApp, captureScreen }) => {
    await openApp();
    await getText(page, 'Choose what to show').waitFor();
    await captureScreen('dashboards-onboarding');
    await captureScreen('dashboards-onboarding-end', { scrollTarget: page.getByText('Use a hub') });
});

test('empty list and Add', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboards' });
    await getText(page, 'No dashboards yet').waitFor();
    await captureScreen('dashboards-list-empty');
    await pressButton(page, 'Add dashboard');
    await captureScreen('dashboards-add');
});

test('list of a subscriber', async ({ page, openApp, captureScreen }) => {
    const dashboards = [KITCHEN, ENERGY, GREENHOUSE, HOMELAB];
    const cycle = buildCycle([KITCHEN, ENERGY, GREENHOUSE]);
    await openApp({ route: '/dashboards', isPro: true, config: { dashboards, cycle } });
    await getText(page, '4 of 5').waitFor();
    await captureScreen('dashboards-list');
    await pressButton(page, 'Energy');
    await captureScreen('dashboards-list-actions');
});

test('list at the limit, with the longest content', async ({ page, openApp, captureScreen }) => {
    const dashboards = [
        { ...LONGEST_DASHBOARD, basicLoginRef: 'missing' },
        { ...KITCHEN, credentialRef: 'missing' },
        ...FIVE_DASHBOARDS.slice(2),
    ];
    const config = { dashboards, cycle: buildCycle(dashboards) };
    await openApp({ route: '/dashboards', isPro: true, config });
    await getText(page, '5 of 5').waitFor();
    await captureScreen('dashboards-list-full');
    await pressButton(page, LONGEST_DASHBOARD.name);
    await pressButton(page, 'Delete');
    await captureScreen('dashboards-list-delete');
});

test('list on the free tier', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboards', config: { dashboards: [KITCHEN] } });
    await getText(page, '1 of 1').waitFor();
    await captureScreen('dashboards-list-free');
});

test('list after a lapse', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboards', config: { dashboards: FIVE_DASHBOARDS } });
    await getText(page, '4 locked').waitFor();
    await captureScreen('dashboards-list-locked');
    await pressButton(page, 'Energy');
    await captureScreen('dashboards-list-locked-actions');
});

test('editor for a new dashboard', async ({ page, openApp, captureScreen }) => {
    await openApp();
    await pressButton(page, 'Grafana');
    await captureScreen('dashboards-editor-new');
    await enterText(page, 'Address', 'grafana.local::3000');
    await pressButton(page, 'Save');
    await captureScreen('dashboards-editor-invalid');
    await enterText(page, 'Name', LONGEST_DASHBOARD.name);
    await enterText(page, 'Address', LONGEST_DASHBOARD.url);
    await captureScreen('dashboards-editor-longest');
    await captureScreen('dashboards-editor-public-host', {
        scrollTarget: page.getByText('Ignore TLS errors'),
    });
    await pressButton(page, 'Back');
    await captureScreen('dashboards-editor-discard');
});

test('editor sheets', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboard-editor?templateId=dash4' });
    const rowTitles = {
        template: 'Glance',
        idle: 'Dim after',
        reload: 'Timed reload',
        login: 'Page login',
    };
    for (const [sheetName, rowTitle] of Object.entries(rowTitles)) {
        await pressButton(page, rowTitle);
        await captureScreen(`dashboards-editor-${sheetName}`);
        await pressButton(page, 'Close');
    }
});

test('page script', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboard-editor?templateId=dash5', isPro: true });
    await pressButton(page, 'Page script');
    await captureScreen('dashboards-editor-script');
    await enterText(page, 'Script', 'document.querySelector(“nav”).remove();');
    await pressButton(page, 'Done');
    await captureScreen('dashboards-editor-script-invalid');
});

test('saved login', async ({ page, openApp, captureScreen }) => {
    const config = { dashboards: [{ ...KITCHEN, credentialRef: 'missing' }] };
    await openApp({ route: '/dashboard-editor?dashboardId=kitchen', config });
    await enterText(page, 'Address', 'http://owner:secret@homeassistant.local:8123');
    await pressButton(page, 'Save');
    await getText(page, 'Saved Kitchen.').waitFor();
    await captureScreen('dashboards-list-saved');
    await expect(page.getByText('Saved Kitchen.')).toBeHidden();
    await pressButton(page, 'Kitchen');
    await pressButton(page, 'Edit');
    await pressButton(page, 'Page login');
    await captureScreen('dashboards-editor-login-saved');
    await pressButton(page, 'Close');
    await enterText(page, 'Address', 'http://nas.local:8123');
    await captureScreen('dashboards-editor-origin-changed');
    await enterText(page, 'Address', 'http://guest:secret@nas.local:8123');
    await pressButton(page, 'Page login');
    await pressButton(page, 'Done');
    await enterText(page, 'Address', 'https://home.example.org');
    await captureScreen('dashboards-editor-foreign-login', {
        scrollTarget: page.getByText('Remove login'),
    });
});

for (const [restriction, query] of Object.entries({
    limit: 'templateId=custom',
    locked: 'dashboardId=energy',
    'not-found': 'dashboardId=deleted',
})) {
    test(`editor restriction: ${restriction}`, async ({ page, openApp, captureScreen }) => {
        await openApp({
            route: `/dashboard-editor?${query}`,
            config: { dashboards: [KITCHEN, ENERGY] },
        });
        await getText(page, 'Go to Dashboards').waitFor();
        await captureScreen(`dashboards-editor-${restriction}`);
    });
}
