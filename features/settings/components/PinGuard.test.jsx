import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';

import { KITCHEN } from '../../../test/helpers/configFixtures';
import { openSettingsByGesture } from '../../../test/helpers/kioskDriver';
import {
    enterPin,
    PIN,
    queryKeypadPrompt,
    renderAppWithPin,
    triggerLockout,
    WRONG_PIN,
} from '../../../test/helpers/pinDriver';
import {
    advanceTime,
    createTestServices,
    pressButton,
    relaunchApp,
    renderApp,
} from '../../../test/helpers/renderApp';

const queryHeading = (name) => screen.queryByRole('heading', { name, includeHiddenElements: true });

async function openLink(route) {
    await act(() => router.push(route));
    await advanceTime(100);
}

describe('entry', () => {
    test('the guarded layout contains every route except the Kiosk', () => {
        expect(readdirSync('app').sort()).toEqual([
            '(setup)',
            '+not-found.jsx',
            '_layout.jsx',
            'index.jsx',
        ]);
    });

    test('a deep link mounts its screen only after the correct PIN', async () => {
        await renderAppWithPin({ route: '/diagnostics' });
        expect(queryHeading('Diagnostics')).toBeNull();
        await enterPin(PIN);
        expect(queryHeading('Diagnostics')).toBeOnTheScreen();
    });

    test('a deep link that arrives at the keypad stays locked', async () => {
        await renderAppWithPin();
        await openLink('/diagnostics');
        expect(queryKeypadPrompt()).toBeOnTheScreen();
        expect(queryHeading('Diagnostics')).toBeNull();
    });

    test('"Sign in again" asks for the PIN', async () => {
        await renderAppWithPin({
            route: '/',
            config: { dashboards: [{ ...KITCHEN, credentialRef: 'missing' }] },
        });
        await pressButton('Sign in again');
        expect(queryKeypadPrompt()).toBeOnTheScreen();
    });

    test('a wrong PIN is rejected', async () => {
        await renderAppWithPin();
        await enterPin(WRONG_PIN);
        expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
        expect(queryHeading('Settings')).toBeNull();
    });

    test('a deleted digit is not part of the PIN', async () => {
        await renderAppWithPin();
        await enterPin('9');
        await pressButton('Delete last digit');
        await enterPin(PIN);
        expect(queryHeading('Settings')).toBeOnTheScreen();
    });

    test('Close returns to the Kiosk', async () => {
        const app = await renderAppWithPin();
        await pressButton('Close');
        expect(app.getPathname()).toBe('/');
    });

    test('returning to the Kiosk locks again', async () => {
        await renderAppWithPin();
        await enterPin(PIN);
        await pressButton('Show panel');
        await openSettingsByGesture();
        expect(queryKeypadPrompt()).toBeOnTheScreen();
    });

    test('a Kiosk opened on top of the setup screens locks them again', async () => {
        await renderAppWithPin();
        await enterPin(PIN);
        await openLink('/');
        await act(() => router.back());
        await advanceTime(100);
        expect(queryKeypadPrompt()).toBeOnTheScreen();
    });

    test('a reinstall does not inherit the PIN that stays in the keychain', async () => {
        const app = await renderAppWithPin();
        app.storage.items.clear();
        await relaunchApp(app, '/settings');
        expect(queryHeading('Settings')).toBeOnTheScreen();
    });
});

describe('lockout', () => {
    test('the fifth wrong PIN disables the keypad for 30 s', async () => {
        await renderAppWithPin();
        await triggerLockout();
        await advanceTime(29_000, 1000);
        expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
        await advanceTime(1100);
        expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
    });

    test('the next wrong PIN doubles the delay', async () => {
        await renderAppWithPin();
        await triggerLockout();
        await advanceTime(31_000, 1000);
        await enterPin(WRONG_PIN);
        expect(screen.getByText('Too many tries. Wait 1 min.')).toBeOnTheScreen();
    });

    test('survives a relaunch', async () => {
        const app = await renderAppWithPin();
        await triggerLockout();
        await relaunchApp(app, '/settings');
        await enterPin(PIN);
        expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
    });

    test('is not lengthened by a clock that was set back', async () => {
        const app = await renderAppWithPin();
        const startTime = Date.now();
        jest.setSystemTime(startTime + 86_400_000);
        await triggerLockout();
        jest.setSystemTime(startTime);
        await relaunchApp(app, '/settings');
        await advanceTime(30_000, 1000);
        await enterPin(PIN);
        expect(queryHeading('Settings')).toBeOnTheScreen();
    });

    test('the correct PIN resets the failure count', async () => {
        const app = await renderAppWithPin();
        await enterPin(WRONG_PIN.repeat(4) + PIN);
        await relaunchApp(app, '/settings');
        await enterPin(WRONG_PIN);
        expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
    });
});

describe('keychain failure', () => {
    test('a read failure stays locked until a retry succeeds', async () => {
        const services = createTestServices();
        const getItem = jest
            .spyOn(services.secureStorage, 'getItem')
            .mockRejectedValue(new Error('Keystore unavailable'));
        await renderApp({ route: '/settings', config: { dashboards: [KITCHEN] }, services });
        await pressButton('Try again');
        expect(queryHeading('Settings')).toBeNull();

        getItem.mockRestore();
        await pressButton('Try again');
        expect(queryHeading('Settings')).toBeOnTheScreen();
    });

    test('a write failure does not reject the correct PIN', async () => {
        const app = await renderAppWithPin();
        jest.spyOn(app.secureStorage, 'setItem').mockRejectedValue(new Error('Storage full'));
        await enterPin(PIN);
        expect(queryHeading('Settings')).toBeOnTheScreen();
    });
});
