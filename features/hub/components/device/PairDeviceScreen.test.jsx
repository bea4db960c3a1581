import { screen } from '@testing-library/react-native';

import { ENERGY } from '../../../../test/helpers/configFixtures';
import { renderHubApp } from '../../../../test/helpers/hubDriver';
import { HUB_URL, PAIRING, SESSION, VALID_CODE } from '../../../../test/helpers/hubFixtures';
import {
    advanceTime,
    enterText,
    pressButton,
    pressControl,
} from '../../../../test/helpers/renderApp';

async function openPairingForm(options) {
    const app = await renderHubApp({ config: { dashboards: [ENERGY] }, ...options });
    await pressButton('Pair this panel');
    await enterText('Panel name', ' Bedroom ');
    return app;
}

async function submitCode(code) {
    await enterText('Pairing code', code);
    await pressButton('Pair');
    await advanceTime(300);
}

test('a valid code pairs the device and connects it', async () => {
    const app = await openPairingForm();

    await submitCode('k7qm 2xwd');

    expect(app.getPathname()).toBe('/hub');
    expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('stores the token with its hub address, in the keychain only', async () => {
    const app = await openPairingForm();

    await submitCode(VALID_CODE);

    const pairing = { ...PAIRING, isBackupEnabled: true };
    expect(app.readCredentials()).toEqual({ hubUrl: HUB_URL, pairing, session: null });
    expect([...app.storage.items.values()].join()).not.toContain(PAIRING.token);
});

test('uploads nothing when the backup switch is turned off before pairing', async () => {
    const app = await openPairingForm();
    await pressControl('switch', 'Back up to the hub');

    await submitCode(VALID_CODE);

    expect(app.readCredentials().pairing.isBackupEnabled).toBe(false);
    expect(app.hub.backups).toEqual([]);
});

test('a refused code shows its error and keeps the input', async () => {
    await openPairingForm();

    await submitCode('AAAA-BBBB');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong, used or expired/);
    expect(screen.getByLabelText('Panel name')).toHaveDisplayValue('Bedroom');
});

test('pairing while signed in needs no code', async () => {
    const app = await openPairingForm({ session: SESSION });

    await pressButton('Pair');

    expect(app.readCredentials().pairing.token).toBe(PAIRING.token);
});

test('pairing while signed in ends the session', async () => {
    const app = await openPairingForm({ session: SESSION });

    await pressButton('Pair');

    expect(app.readCredentials().session).toBeNull();
    expect(app.hub.revokedTokens).toContain(SESSION.token);
});
