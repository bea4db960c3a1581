import { act, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { KITCHEN } from '../../../test/helpers/configFixtures';
import {
    advanceTime,
    createTestServices,
    pressButton,
    renderApp,
} from '../../../test/helpers/renderApp';
import { PRODUCT_TIMEOUT_MS } from '../hooks/useProduct';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const SUBSCRIBE_LABEL = 'Subscribe for $1.99 a month';
const STORE_CALL_MS = 500;

async function pressAndAwaitStore(name) {
    await pressButton(name);
    await advanceTime(STORE_CALL_MS);
}

async function openUpgrade(billing = {}) {
    const services = createTestServices({ billing });
    const app = await renderApp({
        route: '/settings',
        config: { dashboards: [KITCHEN] },
        services,
    });
    await pressAndAwaitStore('Duskpanel Pro');
    return app;
}

describe('price', () => {
    test('purchasing is disabled until the price has loaded', async () => {
        await openUpgrade({ initialFailure: 'unresponsive' });
        expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
    });

    test('an unresponsive store times out into the unavailable state', async () => {
        await openUpgrade({ initialFailure: 'unresponsive' });
        await advanceTime(PRODUCT_TIMEOUT_MS, 1000);
        expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    });

    test('a retry loads the price once the store is reachable', async () => {
        const { billing } = await openUpgrade({ initialFailure: 'offline' });
        billing.setFailure(null);
        await pressAndAwaitStore('Try again');
        expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
    });
});

describe('purchase', () => {
    test('success unlocks Pro and returns to the previous screen', async () => {
        const app = await openUpgrade();
        await pressAndAwaitStore(SUBSCRIBE_LABEL);
        expect(app.getPathname()).toBe('/settings');
        expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
    });

    test('both actions are disabled while it runs', async () => {
        await openUpgrade();
        await pressButton(SUBSCRIBE_LABEL);
        expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    });

    test('success after the screen was closed does not navigate again', async () => {
        const app = await openUpgrade();
        await pressButton(SUBSCRIBE_LABEL);
        await pressAndAwaitStore('Close');
        expect(screen.getByText('Duskpanel Pro is unlocked.')).toBeOnTheScreen();
        expect(app.getPathname()).toBe('/settings');
    });

    test('an open payment sheet suspends the inactivity timeout', async () => {
        const app = await openUpgrade();
        app.billing.setFailure('unresponsive');
        await pressButton(SUBSCRIBE_LABEL);
        await advanceTime(180_000, 10_000);
        expect(app.getPathname()).toBe('/upgrade');
    });

    test.each([
        ['cancelled', /You haven’t been charged/],
        ['offline', /Check your internet connection/],
        ['refused', /That didn’t go through/],
    ])('the %s error shows a toast and keeps the offer', async (failureCode, expectedText) => {
        const { billing } = await openUpgrade();
        billing.setFailure(failureCode);
        await pressAndAwaitStore(SUBSCRIBE_LABEL);
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
    });
});

describe('pending purchase', () => {
    async function startPendingPurchase() {
        const app = await openUpgrade();
        app.billing.setFailure('pending');
        await pressAndAwaitStore(SUBSCRIBE_LABEL);
        return app;
    }

    test('explains the wait', async () => {
        await startPendingPurchase();
        expect(screen.getByText(/waiting for approval or payment/)).toBeOnTheScreen();
    });

    test('does not unlock Pro', async () => {
        await startPendingPurchase();
        await pressButton('Done');
        expect(screen.getByText('See what Pro adds')).toBeOnTheScreen();
    });

    test('returns to the previous screen on approval', async () => {
        const app = await startPendingPurchase();
        await act(() => app.billing.setPro(true));
        await advanceTime(100);
        expect(app.getPathname()).toBe('/settings');
    });
});

describe('restore', () => {
    test('a found subscription returns to the previous screen', async () => {
        const app = await openUpgrade();
        jest.spyOn(app.billing, 'restore').mockResolvedValue({ pro: true, expiresAt: null });
        await pressAndAwaitStore('Restore purchases');
        expect(app.getPathname()).toBe('/settings');
    });

    test('no subscription shows a toast and stays', async () => {
        const app = await openUpgrade();
        await pressAndAwaitStore('Restore purchases');
        expect(screen.getByText(/No subscription found/)).toBeOnTheScreen();
        expect(app.getPathname()).toBe('/upgrade');
    });
});

test('a subscriber is offered management instead of a purchase', async () => {
    await openUpgrade({ pro: true });
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
});

describe('legal text', () => {
    test('the renewal terms name the platform’s store', async () => {
        await openUpgrade();
        const storeName = Platform.select({ ios: 'the App Store', android: 'Google Play' });
        expect(
            screen.getByText(`until you cancel in ${storeName}`, { exact: false }),
        ).toBeOnTheScreen();
    });

    test('the privacy statement opens in the app', async () => {
        await openUpgrade();
        await pressButton('Privacy');
        expect(screen.getByText('We collect nothing')).toBeOnTheScreen();
    });

    test('the store’s terms open in the in-app browser', async () => {
        await openUpgrade();
        await pressButton('Terms of use');
        const expectedHost = Platform.select({ ios: 'www.apple.com', android: 'play.google.com' });
        expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
    });

    test('a device without a browser shows the address in a toast', async () => {
        await openUpgrade();
        openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
        await pressButton('Terms of use');
        expect(screen.getByText(/Couldn’t open https:/)).toBeOnTheScreen();
    });
});
