import { act, screen } from '@testing-library/react-native';

import { ENERGY } from '../../../../test/helpers/configFixtures';
import { renderHubApp } from '../../../../test/helpers/hubDriver';
import {
    buildActivityEvent,
    buildUuid,
    GARAGE_PANEL,
    HALLWAY_PANEL,
    KITCHEN_PANEL,
    OFFICE_PANEL,
    SAMPLE_TIME,
    SESSION,
} from '../../../../test/helpers/hubFixtures';
import { advanceTime, pressButton, pressControl } from '../../../../test/helpers/renderApp';

const COMMAND_OPERATION = 'POST /api/v1/panels/{panel_id}/commands';

const renderPanels = (hubState) =>
    renderHubApp({ session: SESSION, config: { dashboards: [ENERGY] }, hubState });
const getPanelCard = (name) => screen.getByRole('button', { name });

describe('list', () => {
    test('shows the state of each panel', async () => {
        await renderPanels();

        expect(getPanelCard('Kitchen wall')).toHaveTextContent(/Awake.*Battery 78%, charging/);
        expect(getPanelCard('Garage')).toHaveTextContent(/Offline.*Last seen 3 Jan 18:50/);
    });

    test('shows an open alert', async () => {
        const alert = { id: buildUuid(1), kind: 'offline', startedAt: SAMPLE_TIME, mailedAt: null };
        await renderPanels({ panels: [{ ...GARAGE_PANEL, openAlerts: [alert] }] });

        expect(screen.getByText('Garage has been offline since 3 Jan 18:50.')).toBeOnTheScreen();
    });

    test('offers pairing when empty', async () => {
        await renderPanels({ panels: [] });

        expect(screen.getByRole('button', { name: 'Pair your first panel' })).toBeOnTheScreen();
    });

    test('shows a loading state while the hub is slow', async () => {
        await renderPanels({ availability: 'unresponsive' });

        expect(screen.getByText('Loading your panels…')).toBeOnTheScreen();
    });

    test('can be retried after a failed load', async () => {
        const { hub } = await renderPanels({ availability: 'down' });

        hub.availability = 'up';
        await pressButton('Try again');

        expect(getPanelCard('Kitchen wall')).toBeOnTheScreen();
    });

    test('pages through the activity', async () => {
        const activity = [1, 2, 3, 4, 5, 6].map((id) =>
            buildActivityEvent(id, GARAGE_PANEL, 'backup_created'),
        );
        await renderPanels({ activity });
        expect(screen.getAllByText('Garage backed up its setup')).toHaveLength(4);

        await pressButton('Show more activity');

        expect(screen.getAllByText('Garage backed up its setup')).toHaveLength(6);
    });
});

describe('quick actions', () => {
    test.each([
        ['Wake', 'wake_display'],
        ['Dim', 'dim_display'],
        ['Reload', 'reload_dashboard'],
    ])('%s sends %s', async (label, type) => {
        const { hub } = await renderPanels();

        await pressButton(`${label} Hallway`);

        expect(hub.getRequests(COMMAND_OPERATION)).toMatchObject([
            { params: { panel_id: HALLWAY_PANEL.id }, body: { type } },
        ]);
    });

    test('a failed command shows its cause', async () => {
        await renderPanels({ errorCodes: { [COMMAND_OPERATION]: 'command_timeout' } });

        await pressButton('Wake Hallway');

        expect(screen.getByText(/didn’t answer in time/)).toBeOnTheScreen();
    });

    test('are disabled for an offline panel', async () => {
        await renderPanels();

        expect(screen.getByRole('button', { name: 'Wake Garage' })).toBeDisabled();
    });
});

describe('live updates', () => {
    test('panel_updated changes a card without a request', async () => {
        const app = await renderPanels();
        app.hub.requests.length = 0;

        await app.emitEvent('/owner', 'panel_updated', { ...HALLWAY_PANEL, isOnline: false });

        expect(getPanelCard('Hallway')).toHaveTextContent(/Offline/);
        expect(app.hub.requests).toEqual([]);
    });

    test('an event is not overwritten by an older response', async () => {
        const app = await renderPanels({ responseDelayMs: 3000 });

        await app.emitEvent('/owner', 'panel_updated', { ...HALLWAY_PANEL, isOnline: false });
        await advanceTime(3000);

        expect(getPanelCard('Hallway')).toHaveTextContent(/Offline/);
    });

    test('panel_removed removes a card', async () => {
        const app = await renderPanels();

        await app.emitEvent('/owner', 'panel_removed', HALLWAY_PANEL);

        expect(screen.queryByText('Hallway')).toBeNull();
    });

    test('activity_created adds a row', async () => {
        const app = await renderPanels();
        app.hub.activity = [buildActivityEvent(1, KITCHEN_PANEL, 'frozen_page_recovered')];

        await app.emitEvent('/owner', 'activity_created', app.hub.activity[0]);

        expect(screen.getByText('Kitchen wall reloaded a frozen page')).toBeOnTheScreen();
    });

    test('a lost connection marks the list as out of date', async () => {
        const { hub } = await renderPanels();

        await act(() => hub.getConnection('/owner').disconnectClient());

        expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    });

    test('a reconnect fetches the changes that were missed', async () => {
        const { hub } = await renderPanels();
        await act(() => hub.getConnection('/owner').disconnectClient());

        hub.panels = [OFFICE_PANEL];
        await advanceTime(1500);

        expect(getPanelCard('Office')).toBeOnTheScreen();
    });

    test.each([
        ['tab', 'Settings'],
        ['button', 'Show panel'],
    ])('the socket and queries stop after pressing the %s %s', async (role, name) => {
        const { hub } = await renderPanels();

        await pressControl(role, name);
        hub.requests.length = 0;
        await advanceTime(60_000, 10_000);

        expect(hub.getConnection('/owner')).toBeUndefined();
        expect(hub.requests).toEqual([]);
    });
});
