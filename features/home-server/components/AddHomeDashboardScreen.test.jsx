import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ENERGY, FIVE_DASHBOARDS } from '../../../test/helpers/configFixtures';
import {
    completeSignIn,
    navigateLoginPage,
    renderWithHomeServer,
    requestCallbackUrl,
    startSignIn,
} from '../../../test/helpers/homeServerDriver';
import {
    buildHomeDashboard,
    HOME_SERVER_URL,
    readStoredCredentials,
} from '../../../test/helpers/homeServerFixtures';
import { advanceTime, enterText, pressButton, pressControl } from '../../../test/helpers/renderApp';

const renderScreen = (options) => renderWithHomeServer({ route: '/home-server', ...options });

async function openPicker(options) {
    const app = await renderScreen(options);
    await completeSignIn(app);
    return app;
}

async function leaveScreen() {
    await act(() => router.back());
    await advanceTime(100);
}

function expectNoCredential(app) {
    expect(readStoredCredentials(app)).toEqual([]);
    expect(app.homeServer.getRefreshTokens()).toEqual([]);
}

describe('saving', () => {
    test('stores the selected view with its credential', async () => {
        const app = await openPicker();
        await pressControl('radio', 'Wall panel');
        await pressControl('radio', 'Bedroom');
        await pressButton('Add dashboard');
        expect(app.readStoredConfig().dashboards).toMatchObject([
            {
                name: 'Bedroom',
                url: `${HOME_SERVER_URL}/wall-panel/bedroom`,
                templateId: 'homeauto',
                credentialRef: readStoredCredentials(app)[0].ref,
            },
        ]);
    });

    test('opens the first dashboard signed in, with its sidebar hidden', async () => {
        const app = await openPicker();
        await pressButton('Add dashboard');
        await advanceTime(500);
        expect(app.getPathname()).toBe('/');
        expect(app.homeServer.getFrontendState()).toMatchObject({
            isConnected: true,
            isSidebarHidden: true,
        });
    });

    test('adds a second dashboard of the server without a login', async () => {
        const config = { dashboards: [buildHomeDashboard()] };
        const app = await renderScreen({ isPro: true, config, credential: {} });
        await pressButton('Continue');
        await advanceTime(300);
        await pressButton('Add dashboard');
        expect(app.getPathname()).toBe('/dashboards');
        expect(app.readStoredConfig().dashboards).toHaveLength(2);
        expect(app.homeServer.getRefreshTokens()).toHaveLength(1);
    });

    test('keeps a typed name when the selection changes', async () => {
        await openPicker();
        await enterText('Name', 'Porch');
        await pressControl('radio', 'Solar power');
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Porch');
    });

    test('requires a name', async () => {
        await openPicker();
        await enterText('Name', ' ');
        await pressButton('Add dashboard');
        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    });

    test('stores no dashboard when the keychain fails', async () => {
        const app = await openPicker();
        jest.spyOn(app.secureStorage, 'setItem').mockRejectedValue(new Error('full'));
        await pressButton('Add dashboard');
        expect(screen.getByText(/Couldn’t use this device’s keychain/)).toBeOnTheScreen();
        expect(app.storage.items.has('duskpanel.config')).toBe(false);
    });
});

describe('cancelling leaves no credential', () => {
    test('with Back in the picker', async () => {
        const app = await openPicker();
        await pressButton('Back');
        expectNoCredential(app);
    });

    test('when the screen closes', async () => {
        const app = await openPicker();
        await leaveScreen();
        expectNoCredential(app);
    });

    test('when the screen closes during the code exchange', async () => {
        const app = await renderScreen();
        await startSignIn();
        const sendRequest = fetch;
        jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
            await new Promise((resolve) => setTimeout(resolve, 2000));
            return sendRequest(...request);
        });
        await navigateLoginPage(app, requestCallbackUrl(app));
        await leaveScreen();
        await advanceTime(2000);
        expect(app.homeServer.countRequests('/auth/token')).toBe(1);
        expectNoCredential(app);
    });

    test('in the keychain when the app is killed in the picker', async () => {
        expect(readStoredCredentials(await openPicker())).toEqual([]);
    });
});

test('a failed dashboard list offers the default dashboard until a retry succeeds', async () => {
    const app = await openPicker({ failure: 'webSocketBlocked' });
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    app.homeServer.setFailure(null);
    await pressButton('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(4);
});

test('a sign-in that ends in the picker leads back to the server list', async () => {
    const app = await openPicker({ failure: 'webSocketBlocked' });
    app.homeServer.revokeAllTokens();
    await act(() => app.appLifecycle.setIsForeground(true));
    await pressButton('Try again');
    await pressButton('Go back');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
    ['free', false, [ENERGY]],
    ['paid', true, FIVE_DASHBOARDS],
])('a deep link cannot pass the limit of the %s tier', async (tier, isPro, dashboards) => {
    await renderScreen({ isPro, config: { dashboards } });
    expect(screen.getByText('No room for another dashboard')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});
