import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
    openSettingsByGesture,
    performGesture,
    renderKiosk,
    startTouch,
} from '../../test/helpers/kioskDriver';
import { advanceTime, pressButton, renderApp } from '../../test/helpers/renderApp';

const getGestureConfig = (testId) => getByGestureTestId(testId).config;
const performPullGesture = (translationY) => performGesture('pull-to-refresh', { translationY });

test.each(['three-finger-long-press', 'corner-long-press'])(
    '%s opens Settings',
    async (gestureTestId) => {
        const { getPathname } = await renderKiosk();

        await performGesture(gestureTestId);

        expect(getPathname()).toBe('/settings');
    },
);

test('the accessibility action opens Settings', async () => {
    const { getPathname } = await renderKiosk();

    await fireEvent(screen.getByRole('button', { name: 'Open Settings' }), 'accessibilityAction');

    expect(getPathname()).toBe('/settings');
});

test.each(['unreachable', 'unresponsive'])(
    'Settings opens while the server is %s',
    async (failure) => {
        const { getPathname } = await renderKiosk({ respond: () => ({ failure }) });

        await openSettingsByGesture();

        expect(getPathname()).toBe('/settings');
    },
);

test('the three-finger hold takes 2 s', async () => {
    await renderKiosk();

    expect(getGestureConfig('three-finger-long-press')).toMatchObject({
        numberOfPointers: 3,
        minDurationMs: 2000,
    });
});

test('the corner hold takes 3 s in the top right corner', async () => {
    await renderKiosk();

    expect(getGestureConfig('corner-long-press')).toMatchObject({
        minDurationMs: 3000,
        hitSlop: { top: 0, right: 0, width: 80, height: 80 },
    });
});

test('a visit to Settings keeps the page mounted', async () => {
    const { webViews } = await renderKiosk();

    await openSettingsByGesture();
    await pressButton('Show panel');

    expect(webViews.requestedUrls).toHaveLength(1);
});

test('the pull gesture excludes mid-screen drags, pinches and diagonal drags', async () => {
    await renderKiosk();

    expect(getGestureConfig('pull-to-refresh')).toMatchObject({
        hitSlop: { top: 0, height: 56 },
        maxPointers: 1,
        failOffsetXStart: -6,
        failOffsetXEnd: 6,
    });
});

test.each([
    [150, 2],
    [60, 1],
])('a pull of %d points gives %d page requests', async (translationY, requestCount) => {
    const { webViews } = await renderKiosk();

    await performPullGesture(translationY);

    expect(webViews.requestedUrls).toHaveLength(requestCount);
});

test('the refresh indicator shows until the reload completes', async () => {
    await renderKiosk();
    await startTouch();

    await performPullGesture(150);
    expect(screen.getByLabelText('Reloading')).toBeOnTheScreen();

    await advanceTime(200);
    expect(screen.queryByLabelText('Reloading')).toBeNull();
});

test('a pull that wakes the display does not reload', async () => {
    const { webViews } = await renderKiosk();
    await advanceTime(16_000);

    await startTouch();
    await performPullGesture(150);

    expect(webViews.requestedUrls).toHaveLength(1);
});

test('the first visit shows the hint for both Settings gestures', async () => {
    await renderKiosk({ hasSeenGestureHint: false });

    expect(screen.getByText('Hold three fingers')).toBeVisible();
    expect(screen.getByText('Hold the top right corner')).toBeVisible();
});

test('the dismissed hint stays hidden after a relaunch', async () => {
    const { services, unmount } = await renderKiosk({ hasSeenGestureHint: false });
    await pressButton('Got it');
    await unmount();

    await renderApp({ services, hasSeenGestureHint: false });

    expect(screen.queryByText('Hold three fingers')).toBeNull();
});

if (Platform.OS === 'android') {
    test('Android Back opens neither Settings nor the launcher', async () => {
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
        const { getPathname } = await renderKiosk();
        const newestFirstListeners = addEventListener.mock.calls.map((call) => call[1]).reverse();

        const isHandled = await act(() => newestFirstListeners.some((listener) => listener()));

        expect(isHandled).toBe(true);
        expect(getPathname()).toBe('/');
    });
}
