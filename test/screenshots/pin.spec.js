import { KITCHEN } from '../helpers/configFixtures';
import { pressButton } from '../playwright/controls';
import { expect, test } from '../playwright/fixtures';

const PIN = '2580';
const WRONG_PIN = '1111';
const SETTINGS = { route: '/settings', config: { dashboards: [KITCHEN] } };

const getPinSwitch = (page) => page.getByRole('switch', { name: 'Settings PIN' });

async function enterPin(page, digits) {
    for (const digit of digits) await pressButton(page, digit);
}

async function setPinAndRelaunch(page) {
    await getPinSwitch(page).click();
    await enterPin(page, PIN + PIN);
    await pressButton(page, 'Save PIN');
    await page.waitForURL('**/settings');
    await page.reload();
    await expect(page.getByText('Enter your PIN')).toBeVisible();
}

test('PIN setup and removal', async ({ page, openApp, captureScreen }) => {
    await openApp(SETTINGS);
    await getPinSwitch(page).click();
    await captureScreen('pin-choose');
    await enterPin(page, `${PIN}11`);
    await captureScreen('pin-confirm');
    await enterPin(page, '11');
    await captureScreen('pin-mismatch');
    await enterPin(page, PIN + PIN);
    await captureScreen('pin-recovery-code');
    await pressButton(page, 'Save PIN');
    await expect(getPinSwitch(page)).toBeChecked();
    await captureScreen('pin-saved', { scrollTarget: getPinSwitch(page) });
    await getPinSwitch(page).click();
    await captureScreen('pin-remove');
});

test('PIN keypad', async ({ page, openApp, captureScreen }) => {
    await openApp(SETTINGS);
    await setPinAndRelaunch(page);
    await captureScreen('pin-locked');
    await enterPin(page, WRONG_PIN);
    await captureScreen('pin-wrong');
    await enterPin(page, WRONG_PIN.repeat(4));
    await expect(page.getByText('Too many tries')).toBeVisible();
    await captureScreen('pin-lockout');
    await pressButton(page, 'Forgot PIN?');
    await captureScreen('pin-forgotten');
});

test('PIN recovery without a device passcode', async ({ page, openApp, captureScreen }) => {
    await openApp({ ...SETTINGS, fakes: { deviceAuthentication: { hasPasscode: false } } });
    await setPinAndRelaunch(page);
    await pressButton(page, 'Forgot PIN?');
    await page.getByRole('textbox', { name: 'Recovery code' }).fill('7KQ2-M9XD-4TBE');
    await pressButton(page, 'Use recovery code');
    await captureScreen('pin-wrong-recovery-code');
});

test('unreadable keychain', async ({ page, openApp, captureScreen }) => {
    // The preview's keychain is sessionStorage.
    await page.addInitScript(() =>
        Object.defineProperty(window, 'sessionStorage', { value: null }),
    );
    await openApp(SETTINGS);
    await expect(page.getByText('Can’t check for a PIN')).toBeVisible();
    await captureScreen('pin-keychain-unreadable');
});
