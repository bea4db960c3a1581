import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { renderHubApp } from '../../../../test/helpers/hubDriver';
import {
    buildActivityEvent,
    GARAGE_PANEL,
    KITCHEN_PANEL,
    SESSION,
} from '../../../../test/helpers/hubFixtures';
import {
    advanceTime,
    enterText,
    pressButton,
    pressControl,
} from '../../../../test/helpers/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openPanel(hubState) {
    const app = await renderHubApp({ session: SESSION, hubState });
    await pressButton('Kitchen wall');
    await advanceTime(100);
    return app;
}

function openPanelWithStatus(fields) {
    return openPanel({
        panels: [{ ...KITCHEN_PANEL, status: { ...KITCHEN_PANEL.status, ...fields } }],
    });
}

test('choosing a dashboard sends show_dashboard', async () => {
    const { hub } = await openPanel();

    await pressControl('radio', 'Energy');

    const [{ body }] = hub.getRequests('POST /api/v1/panels/{panel_id}/commands');
    expect(body).toEqual({ type: 'show_dashboard', dashboardId: 'energy' });
});

test('shows the host of a failing page', async () => {
    await openPanelWithStatus({ pageError: { code: 'unreachable', host: 'grafana.local:3000' } });

    expect(screen.getByText(/grafana.local:3000/)).toBeOnTheScreen();
});

test('explains a withheld display state', async () => {
    await openPanelWithStatus({ displayState: null });

    expect(screen.getByText(/doesn’t tell the hub whether it’s awake/)).toBeOnTheScreen();
});

test('lists only this panel’s activity', async () => {
    const activity = [KITCHEN_PANEL, GARAGE_PANEL].map((panel, index) =>
        buildActivityEvent(index + 1, panel, 'panel_paired'),
    );
    await openPanel({ activity });

    expect(screen.getByText('Kitchen wall was paired')).toBeOnTheScreen();
    expect(screen.queryByText('Garage was paired')).toBeNull();
});

test('the alerts switch updates the panel', async () => {
    const { hub } = await openPanel();

    await pressControl('switch', 'Alerts');

    expect(hub.panels[0].alertsEnabled).toBe(false);
    expect(screen.getByRole('switch', { name: 'Alerts' })).not.toBeChecked();
});

test('the alerts switch reverts when the update fails', async () => {
    const { hub } = await openPanel();
    hub.availability = 'down';

    await pressControl('switch', 'Alerts');

    expect(screen.getByRole('switch', { name: 'Alerts' })).toBeChecked();
    expect(screen.getByText(/isn’t answering/)).toBeOnTheScreen();
});

test('renaming updates the title', async () => {
    await openPanel();

    await pressButton('Rename');
    await enterText('Panel name', 'Pantry');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Pantry' })).toBeOnTheScreen();
});

test('copies the panel id', async () => {
    await openPanel();

    await pressButton('Copy panel ID');

    expect(setStringAsync).toHaveBeenCalledWith(KITCHEN_PANEL.id);
});

test('unpairing returns to a list without the panel', async () => {
    await openPanel();

    await pressButton('Unpair panel');
    await pressButton('Unpair');
    await advanceTime(200);

    expect(screen.getByText('1 of 2 online on hub.local:8700')).toBeOnTheScreen();
});

test('a failed unpairing shows its cause in the sheet', async () => {
    await openPanel({ errorCodes: { 'DELETE /api/v1/panels/{panel_id}': 'service_unavailable' } });

    await pressButton('Unpair panel');
    await pressButton('Unpair');

    expect(screen.getByText(/can’t reach its database/)).toBeOnTheScreen();
});

test('an unknown panelId shows the missing state', async () => {
    await renderHubApp({ session: SESSION, route: '/hub-panel?panelId=unknown' });

    expect(screen.getByText('This panel isn’t on the hub')).toBeOnTheScreen();
});
