import { screen } from '@testing-library/react-native';

import { ENERGY, GREENHOUSE } from '../../../../test/helpers/configFixtures';
import { renderHubApp, submitSignInForm } from '../../../../test/helpers/hubDriver';
import {
    buildBackup,
    GARAGE_PANEL,
    KITCHEN_PANEL,
    PAIRING,
    SESSION,
} from '../../../../test/helpers/hubFixtures';
import { getVisibleDashboardUrl } from '../../../../test/helpers/kioskDriver';
import { advanceTime, pressButton, pressControl } from '../../../../test/helpers/renderApp';

const buildBackups = () => [
    buildBackup(1, GARAGE_PANEL, { dashboards: [GREENHOUSE] }),
    buildBackup(2, KITCHEN_PANEL, { dashboards: [ENERGY] }),
];

async function chooseBackup(panelName) {
    await advanceTime(100);
    await pressButton(panelName);
    await advanceTime(100);
}

async function openBackup(panelName, { hubState, ...options } = {}) {
    const app = await renderHubApp({
        session: SESSION,
        hubState: { backups: buildBackups(), ...hubState },
        ...options,
    });
    await pressButton('Replace a panel');
    await chooseBackup(panelName);
    return app;
}

async function applyBackup() {
    await pressButton('Apply this setup');
    await advanceTime(1000);
}

test('a signed-out device gets from sign-in to the restored dashboard in two presses', async () => {
    await renderHubApp({ hubState: { backups: buildBackups() } });
    await pressButton('Replace a panel');
    await submitSignInForm();

    await chooseBackup('Garage');
    await applyBackup();

    expect(getVisibleDashboardUrl()).toBe(GREENHOUSE.url);
});

test('restoring ends the owner’s session', async () => {
    const app = await openBackup('Garage');

    await applyBackup();

    expect(app.readCredentials().session).toBeNull();
    expect(app.hub.revokedTokens).toContain(SESSION.token);
});

test('the device replaces an offline panel', async () => {
    const app = await openBackup('Garage');

    await applyBackup();

    expect(app.readCredentials().pairing).toMatchObject({ name: 'Garage', isBackupEnabled: true });
    expect(app.hub.panels).not.toContain(GARAGE_PANEL);
});

test('the review states that the offline panel will be unpaired', async () => {
    await openBackup('Garage');

    expect(screen.getByText(/also unpairs the offline panel/)).toBeOnTheScreen();
});

test('an online panel stays paired', async () => {
    const app = await openBackup('Kitchen wall');

    await applyBackup();

    expect(app.readCredentials().pairing.name).toBe('Kitchen wall 2');
    expect(app.hub.panels).toContain(KITCHEN_PANEL);
});

test('with the pairing switch off, restoring only ends the session', async () => {
    const app = await openBackup('Garage');
    await pressControl('switch', 'Take over from Garage');

    await applyBackup();

    expect(app.readCredentials()).toMatchObject({ pairing: null, session: null });
    expect(app.hub.panels).toContain(GARAGE_PANEL);
});

test('a paired device keeps its pairing', async () => {
    const app = await openBackup('Garage', { pairing: PAIRING });

    await applyBackup();

    expect(app.readCredentials()).toMatchObject({ pairing: PAIRING, session: null });
});

test('the session ends even when the hub goes down before pairing', async () => {
    const app = await openBackup('Garage');
    app.hub.availability = 'down';

    await applyBackup();

    expect(app.readCredentials().session).toBeNull();
    expect(screen.getByText(/pairing failed/)).toBeOnTheScreen();
});

test('an invalid backup is refused', async () => {
    const backups = [
        buildBackup(1, GARAGE_PANEL, { dashboards: [{ ...ENERGY, url: 'ftp://nas' }] }),
    ];
    await openBackup('Garage', { hubState: { backups } });

    expect(screen.getByText('This setup can’t be used')).toBeOnTheScreen();
});

test('deleting a backup removes it from the list', async () => {
    await openBackup('Garage');

    await pressButton('Delete this backup');
    await pressButton('Delete');
    await advanceTime(200);

    expect(screen.getByRole('button', { name: 'Kitchen wall' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Garage' })).toBeNull();
});

test('invalid route parameters show an error and reach no request', async () => {
    const { hub } = await renderHubApp({
        session: SESSION,
        route: '/hub-restore?panelId=a&backupId=b',
    });

    expect(screen.getByText('Couldn’t load this backup')).toBeOnTheScreen();
    expect(hub.getRequests('GET /api/v1/backups')).toEqual([]);
});
