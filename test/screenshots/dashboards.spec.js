import {
    buildCycle,
    ENERGY,
    FIVE_DASHBOARDS,
    GREENHOUSE,
    HOMELAB,
    KITCHEN,
    LONGEST_DASHBOARD,
} from '../helpers/configFixtures';
import { expect, test } from '../playwright/fixtures';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);
const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

test('Onboarding', async ({ page, openApp, captureScreen }) => {
    await openApp();
    await waitForText(page, 'Choose what to show');
    await captureScreen('dashboards-onboarding');
    await captureScreen('dashboards-onboarding-end', { scrollTarget: page.getByText('Use a hub') });
});

test('empty list and Add', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboards' });
    await waitForText(page, 'No dashboards yet');
    await captureScreen('dashboards-list-empty');
    await clickButton(page, 'Add dashboard');
    await captureScreen('dashboards-add');
});

test('list of a subscriber', async ({ page, openApp, captureScreen }) => {
    const dashboards = [KITCHEN, ENERGY, GREENHOUSE, HOMELAB];
    const cycle = buildCycle([KITCHEN, ENERGY, GREENHOUSE]);
    await openApp({ route: '/dashboards', isPro: true, config: { dashboards, cycle } });
    await waitForText(page, '4 of 5');
    await captureScreen('dashboards-list');
    await clickButton(page, 'Energy');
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
    await waitForText(page, '5 of 5');
    await captureScreen('dashboards-list-full');
    await clickButton(page, LONGEST_DASHBOARD.name);
    await clickButton(page, 'Delete');
    await captureScreen('dashboards-list-delete');
});

test('list on the free tier', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboards', config: { dashboards: [KITCHEN] } });
    await waitForText(page, '1 of 1');
    await captureScreen('dashboards-list-free');
});

test('list after a lapse', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboards', config: { dashboards: FIVE_DASHBOARDS } });
    await waitForText(page, '4 locked');
    await captureScreen('dashboards-list-locked');
    await clickButton(page, 'Energy');
    await captureScreen('dashboards-list-locked-actions');
});

test('editor for a new dashboard', async ({ page, openApp, captureScreen }) => {
    await openApp();
    await clickButton(page, 'Grafana');
    await captureScreen('dashboards-editor-new');
    await fillField(page, 'Address', 'grafana.local::3000');
    await clickButton(page, 'Save');
    await captureScreen('dashboards-editor-invalid');
    await fillField(page, 'Name', LONGEST_DASHBOARD.name);
    await fillField(page, 'Address', LONGEST_DASHBOARD.url);
    await captureScreen('dashboards-editor-longest');
    await captureScreen('dashboards-editor-public-host', {
        scrollTarget: page.getByText('Ignore TLS errors'),
    });
    await clickButton(page, 'Back');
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
        await clickButton(page, rowTitle);
        await captureScreen(`dashboards-editor-${sheetName}`);
        await clickButton(page, 'Close');
    }
});

test('page script', async ({ page, openApp, captureScreen }) => {
    await openApp({ route: '/dashboard-editor?templateId=dash5', isPro: true });
    await clickButton(page, 'Page script');
    await captureScreen('dashboards-editor-script');
    await fillField(page, 'Script', 'document.querySelector(“nav”).remove();');
    await clickButton(page, 'Done');
    await captureScreen('dashboards-editor-script-invalid');
});

test('saved login', async ({ page, openApp, captureScreen }) => {
    const config = { dashboards: [{ ...KITCHEN, credentialRef: 'missing' }] };
    await openApp({ route: '/dashboard-editor?dashboardId=kitchen', config });
    await fillField(page, 'Address', 'http://owner:secret@homeassistant.local:8123');
    await clickButton(page, 'Save');
    await waitForText(page, 'Saved Kitchen.');
    await captureScreen('dashboards-list-saved');
    await expect(page.getByText('Saved Kitchen.')).toBeHidden();
    await clickButton(page, 'Kitchen');
    await clickButton(page, 'Edit');
    await clickButton(page, 'Page login');
    await captureScreen('dashboards-editor-login-saved');
    await clickButton(page, 'Close');
    await fillField(page, 'Address', 'http://nas.local:8123');
    await captureScreen('dashboards-editor-origin-changed');
    await fillField(page, 'Address', 'http://guest:secret@nas.local:8123');
    await clickButton(page, 'Page login');
    await clickButton(page, 'Done');
    await fillField(page, 'Address', 'https://home.example.org');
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
        await waitForText(page, 'Go to Dashboards');
        await captureScreen(`dashboards-editor-${restriction}`);
    });
}
