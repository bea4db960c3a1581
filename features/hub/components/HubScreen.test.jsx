import { screen } from '@testing-library/react-native';

import { ENERGY } from '../../../test/helpers/configFixtures';
import { renderHubApp } from '../../../test/helpers/hubDriver';
import { HUB_URL, PAIRED_PANEL_ID, PAIRING } from '../../../test/helpers/hubFixtures';
import {
    advanceTime,
    createTestServices,
    enterText,
    pressButton,
    pressControl,
} from '../../../test/helpers/renderApp';
import { REQUEST_TIMEOUT_MS } from '../services/hubClient';

const config = { dashboards: [ENERGY] };

async function submitAddress(addressText) {
    await enterText('Hub address', addressText);
    await pressButton('Continue');
}

describe('without an address', () => {
    test('saves a checked address and offers pairing and sign-in', async () => {
        const app = await renderHubApp({ hubUrl: null });

        await submitAddress(' Hub.local:8700/ ');

        expect(app.readCredentials().hubUrl).toBe(HUB_URL);
        expect(screen.getByRole('button', { name: 'Pair this panel' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Sign in to manage panels' })).toBeOnTheScreen();
    });

    test('does not save an address whose check times out', async () => {
        const app = await renderHubApp({
            hubUrl: null,
            hubState: { availability: 'unresponsive' },
        });

        await submitAddress('hub.local:8700');
        await advanceTime(REQUEST_TIMEOUT_MS, 1000);

        expect(screen.getByRole('alert')).toHaveTextContent(/hub.local:8700 isn’t answering/);
        expect(app.readCredentials()).toBeNull();
    });

    test('names the certificate as a likely cause of an HTTPS failure', async () => {
        await renderHubApp({ hubUrl: null, hubState: { availability: 'down' } });

        await submitAddress('https://hub.local');

        expect(screen.getByRole('alert')).toHaveTextContent(/certificate/);
    });

    test('typed input suspends the inactivity timeout', async () => {
        const app = await renderHubApp({ hubUrl: null, config });

        await enterText('Hub address', 'hub.lo');
        await advanceTime(180_000, 10_000);

        expect(app.getPathname()).toBe('/hub');
    });

    test('a deep link to an owner screen ends on the Hub tab', async () => {
        const app = await renderHubApp({ hubUrl: null, route: '/hub-account' });

        expect(app.getPathname()).toBe('/hub');
    });
});

describe('when paired', () => {
    test.each([
        ['up', 'Connected'],
        ['down', 'Reconnecting'],
        ['unresponsive', 'Connecting'],
    ])('with the hub %s, shows the state %s', async (availability, expectedText) => {
        await renderHubApp({ pairing: PAIRING, hubState: { availability } });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('adopts the name from a panel_renamed event', async () => {
        const app = await renderHubApp({ pairing: PAIRING });

        await app.emitEvent('/panel', 'panel_renamed', { id: PAIRED_PANEL_ID, name: 'Loft' });

        expect(screen.getByRole('heading', { name: 'Loft' })).toBeOnTheScreen();
    });

    test('adopts a name that changed while it was offline', async () => {
        await renderHubApp({ pairing: PAIRING, hubState: { ownPanelName: 'Loft' } });

        expect(screen.getByRole('heading', { name: 'Loft' })).toBeOnTheScreen();
    });

    test('uploads a backup only once the switch is on', async () => {
        const { hub } = await renderHubApp({ pairing: PAIRING, config });
        expect(hub.backups).toHaveLength(0);

        await pressControl('switch', 'Back up to the hub');
        await advanceTime(100);

        expect(hub.backups).toHaveLength(1);
        expect(screen.getByText('Last backup 3 Jan 18:50')).toBeOnTheScreen();
    });

    test('unpairing revokes and deletes the token', async () => {
        const app = await renderHubApp({ pairing: PAIRING });

        await pressButton('Unpair this panel');
        await pressButton('Unpair');

        expect(app.hub.revokedTokens).toContain(PAIRING.token);
        expect(app.readCredentials().pairing).toBeNull();
    });

    test('unpairing works while the hub is down', async () => {
        const app = await renderHubApp({ pairing: PAIRING, hubState: { availability: 'down' } });

        await pressButton('Unpair this panel');
        await pressButton('Unpair');

        expect(app.readCredentials().pairing).toBeNull();
        expect(screen.getByText(/the hub didn’t answer/)).toBeOnTheScreen();
    });

    test('a revoked token shows that the panel is no longer paired', async () => {
        const app = await renderHubApp({ pairing: PAIRING });

        await app.revokeToken('/panel', PAIRING.token);

        expect(screen.getByText('This panel is no longer paired')).toBeOnTheScreen();
    });
});

test('forgetting the hub deletes everything that was saved for it', async () => {
    const app = await renderHubApp({ pairing: { ...PAIRING, token: null } });

    await pressButton('Forget this hub');

    expect(app.readCredentials()).toEqual({ hubUrl: null, pairing: null, session: null });
});

test('retries an unreadable keychain without user input', async () => {
    const services = createTestServices();
    const { getItem } = services.secureStorage;
    services.secureStorage.getItem = (key) =>
        key.endsWith('.hub') ? Promise.reject(new Error('Keychain locked.')) : getItem(key);
    await renderHubApp({ pairing: PAIRING, services });
    expect(screen.getByText('Couldn’t open the keychain')).toBeOnTheScreen();

    services.secureStorage.getItem = getItem;
    await advanceTime(70_000, 5000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
});
