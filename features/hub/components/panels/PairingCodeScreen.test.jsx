import { screen } from '@testing-library/react-native';

import { ENERGY } from '../../../../test/helpers/configFixtures';
import { renderHubApp } from '../../../../test/helpers/hubDriver';
import { OFFICE_PANEL, SESSION, VALID_CODE } from '../../../../test/helpers/hubFixtures';
import { advanceTime, pressButton } from '../../../../test/helpers/renderApp';

const CODE_OPERATION = 'POST /api/v1/pairing-codes';

async function openPairingCode(hubState) {
    const app = await renderHubApp({
        session: SESSION,
        config: { dashboards: [ENERGY] },
        hubState,
    });
    await pressButton('Pair a panel');
    await advanceTime(100);
    return app;
}

test('shows the code with a countdown', async () => {
    await openPairingCode();

    await advanceTime(15_000, 15_000);

    expect(screen.getByText(VALID_CODE)).toBeOnTheScreen();
    expect(screen.getByText(/Expires in 9:45/)).toBeOnTheScreen();
});

test('stays open beyond the inactivity timeout', async () => {
    await openPairingCode();

    await advanceTime(195_000, 15_000);

    expect(screen.getByText(VALID_CODE)).toBeOnTheScreen();
});

test('replaces an expired code on request', async () => {
    const { hub } = await openPairingCode();
    await advanceTime(601_000, 60_000);
    expect(screen.queryByText(VALID_CODE)).toBeNull();

    await pressButton('Get a new code');

    expect(hub.getRequests(CODE_OPERATION)).toHaveLength(2);
    expect(screen.getByText(/Expires in 10:00/)).toBeOnTheScreen();
});

test('confirms the pairing when a new panel appears', async () => {
    const app = await openPairingCode();

    await app.emitEvent('/owner', 'panel_updated', OFFICE_PANEL);

    expect(screen.getByRole('heading', { name: 'Office is paired' })).toBeOnTheScreen();
});

test('shows why the hub refused a code', async () => {
    await openPairingCode({ errorCodes: { [CODE_OPERATION]: 'rate_limited' } });

    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
});
