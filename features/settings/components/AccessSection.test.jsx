import { screen } from '@testing-library/react-native';

import { KITCHEN } from '../../../test/helpers/configFixtures';
import { openSettingsByGesture } from '../../../test/helpers/kioskDriver';
import {
    completePinSetup,
    enterPin,
    PIN,
    queryKeypadPrompt,
    queryPinSwitch,
    renderAppWithPin,
    WRONG_PIN,
} from '../../../test/helpers/pinDriver';
import { pressButton, pressControl, renderApp } from '../../../test/helpers/renderApp';

async function openPinSetup() {
    const app = await renderApp({ route: '/settings', config: { dashboards: [KITCHEN] } });
    await pressControl('switch', 'Settings PIN');
    return app;
}

async function reopenSettings() {
    await pressButton('Show panel');
    await openSettingsByGesture();
}

test('setting a PIN returns to Settings with the switch on', async () => {
    await openPinSetup();
    await completePinSetup(PIN);
    expect(queryPinSwitch()).toBeChecked();
});

test('neither the PIN nor the recovery code is stored as plain text', async () => {
    const app = await openPinSetup();
    const recoveryCode = await completePinSetup(PIN);
    const storedText = [...app.storage.items.values(), ...app.secureStorage.items.values()].join();
    expect(app.secureStorage.items.size).toBe(1);
    expect(storedText).not.toMatch(new RegExp(`"${PIN}"|${recoveryCode.replaceAll('-', '-?')}`));
});

test('a mismatched confirmation restarts the setup', async () => {
    await openPinSetup();
    await enterPin(PIN + WRONG_PIN);
    expect(screen.getByRole('heading', { name: 'Choose a PIN' })).toBeOnTheScreen();
    expect(screen.getByText('The PINs didn’t match.')).toBeOnTheScreen();
});

test('leaving at the recovery code stores no PIN', async () => {
    const app = await openPinSetup();
    await enterPin(PIN + PIN);
    await pressButton('Back');
    await pressButton('Discard');
    expect(queryPinSwitch()).not.toBeChecked();
    expect(app.secureStorage.items.size).toBe(0);
});

test('a keychain write failure is reported and can be retried', async () => {
    const app = await openPinSetup();
    jest.spyOn(app.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Storage full'));
    await completePinSetup(PIN);
    expect(screen.getByText(/Couldn’t update the PIN/)).toBeOnTheScreen();
    await pressButton('Save PIN');
    expect(queryPinSwitch()).toBeChecked();
});

test('a changed PIN replaces the previous one', async () => {
    await renderAppWithPin();
    await enterPin(PIN);
    await pressButton('Change PIN');
    await completePinSetup('0007');
    await reopenSettings();

    await enterPin(PIN);
    expect(queryKeypadPrompt()).toBeOnTheScreen();
    await enterPin('0007');
    expect(queryPinSwitch()).toBeChecked();
});

test('a removed PIN is not asked for again', async () => {
    await renderAppWithPin();
    await enterPin(PIN);
    await pressControl('switch', 'Settings PIN');
    await pressButton('Remove PIN');
    await reopenSettings();
    expect(queryPinSwitch()).not.toBeChecked();
});
