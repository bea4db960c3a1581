import { screen } from '@testing-library/react-native';

import { KITCHEN } from './configFixtures';
import { createTestServices, pressButton, relaunchApp, renderApp } from './renderApp';

export const PIN = '2580';
export const WRONG_PIN = '1111';

export const queryKeypadPrompt = () => screen.queryByRole('heading', { name: 'Enter your PIN' });

export const queryPinSwitch = () => screen.queryByRole('switch', { name: 'Settings PIN' });

export async function enterPin(pin) {
    for (const digit of pin) await pressButton(digit);
}

/** Completes the open PIN setup screen, and resolves the recovery code that it showed. */
export async function completePinSetup(pin) {
    await enterPin(pin);
    await enterPin(pin);
    const recoveryCode = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
    await pressButton('Save PIN');
    return recoveryCode;
}

/** Sets PIN through the app's screens, then relaunches at `route`. */
export async function renderAppWithPin({
    route = '/settings',
    config = { dashboards: [KITCHEN] },
    services = createTestServices(),
} = {}) {
    const firstLaunch = await renderApp({ route: '/pin', config, services });
    const recoveryCode = await completePinSetup(PIN);
    return { ...(await relaunchApp(firstLaunch, route)), recoveryCode };
}

export const triggerLockout = () => enterPin(WRONG_PIN.repeat(5));
