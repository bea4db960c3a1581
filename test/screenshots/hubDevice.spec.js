import { ENERGY, LONGEST_DASHBOARD } from '../helpers/configFixtures';
import { enterText, getText, pressButton } from '../playwright/controls';
import {
    OWNER_LOGIN,
    pairPanel,
    submitHubAddress,
    submitPairingForm,
    submitSignInForm,
    test,
} from '../playwright/hubFixtures';

/** Keeps the handshake timeout from ending a state while its screenshots are being captured. */
function disableLongTimeouts(page) {
    return page.addInitScript(() => {
        const { setTimeout } = window;
        window.setTimeout = (callback, delayMs, ...values) =>
            delayMs > 10_000 ? 0 : setTimeout(callback, delayMs, ...values);
    });
}

test('this device as a panel', async ({ page, openApp, hub, callHub, captureState }) => {
    await openApp({ route: '/hub', config: { dashboards: [ENERGY] } });
    await captureState('introduction', 'What a hub adds');

    await submitHubAddress(page, hub.url.replace('http:', 'https:'));
    await captureState('address-error', /certificate/, { shouldScroll: true });

    await submitHubAddress(page, hub.url);
    await captureState('found', 'Hub found');

    await pressButton(page, 'Pair this panel');
    await captureState('pair', 'Enter a pairing code');

    await submitPairingForm(page, 'AAAA-BBBB', 'Bedroom');
    await captureState('pair-error', /used or expired/);

    await submitPairingForm(page, (await callHub('POST', '/pairing-codes')).code, 'Bedroom');
    await getText(page, /Last backup/).waitFor();
    await getText(page, 'Paired as “Bedroom”.').waitFor({ state: 'hidden' });
    await captureState('paired', /^Connected$/);

    await pressButton(page, 'Unpair this panel');
    await captureState('unpair-device', 'Unpair this panel?');
    await pressButton(page, 'Cancel');

    const panelPath = `/panels/${(await callHub('GET', '/panels')).at(-1).id}`;
    await callHub('PATCH', panelPath, { name: LONGEST_DASHBOARD.name });
    await getText(page, LONGEST_DASHBOARD.name).waitFor();
    hub.setAvailability('down');
    await captureState('reconnecting', /^Reconnecting$/);

    await callHub('DELETE', panelPath);
    hub.setAvailability('up');
    await page.reload();
    await captureState('no-longer-paired', 'This panel is no longer paired');
});

test('failed backup and pending connection', async ({
    page,
    openApp,
    hub,
    callHub,
    captureState,
}) => {
    await openApp({ route: '/hub', config: { dashboards: [ENERGY] } });
    await page.route(`${hub.url}/api/v1/panel/backups`, (route) => route.abort());
    const { code } = await callHub('POST', '/pairing-codes');
    await pairPanel(page, { hubUrl: hub.url, code, name: 'Bedroom' });
    await getText(page, 'Paired as “Bedroom”.').waitFor({ state: 'hidden' });
    await captureState('backup-failed', /The last backup failed/, { shouldScroll: true });

    hub.setAvailability('unresponsive');
    await disableLongTimeouts(page);
    await page.reload();
    await captureState('connecting', /^Connecting$/);
});

test('sign-in and password reset', async ({ page, openApp, hub, captureState }) => {
    await openApp({ route: '/hub' });
    await submitHubAddress(page, hub.url);
    await pressButton(page, 'Sign in to manage panels');
    await captureState('sign-in', 'Welcome to your hub');

    await submitSignInForm(page, { ...OWNER_LOGIN, password: 'wrong password' });
    await captureState('sign-in-refused', /don’t match/);

    hub.setAvailability('down');
    await pressButton(page, 'Sign in');
    await captureState('sign-in-unreachable', /isn’t answering/);
    hub.setAvailability('up');

    await pressButton(page, 'Forgot your password?');
    await captureState('reset-request', 'Get a code by email');

    await pressButton(page, 'Send code');
    await enterText(page, 'Reset code', 'K7QM-2XWD');
    await captureState('reset-password', 'Check your email');
});

test('unreadable keychain', async ({ page, openApp, captureState }) => {
    await page.addInitScript(() => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
            if (key.endsWith('.hub')) throw new Error('Keychain locked.');
            return getItem.call(this, key);
        };
    });
    await openApp({ route: '/hub' });
    await captureState('keychain-error', 'Couldn’t open the keychain');
});
