import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';

import {
    callTouchObserver,
    getOverlayOpacity,
    getOverlayStyle,
    openSettingsByGesture,
    renderKiosk,
    startTouch,
    touchScreen,
} from '../../test/helpers/kioskDriver';
import { advanceTime, createTestServices, pressButton } from '../../test/helpers/renderApp';

// The idle timeout of renderKiosk plus the default fade.
const DIM_MS = 16_000;

async function renderProximityKiosk(settings) {
    const app = await renderKiosk({
        services: createTestServices({ isPro: true, camera: { permission: 'granted' } }),
        settings: { proximityEnabled: true, proximityAwaySec: 5, ...settings },
    });
    return {
        ...app,
        setIsFacePresent: (isPresent) => act(() => app.camera.setIsFacePresent(isPresent)),
    };
}

function renderNightKioskAt(time) {
    jest.useFakeTimers({ now: new Date(`2027-01-09T${time}`) });
    return renderKiosk({ isPro: true, settings: { nightEnabled: true } });
}

test('idleSecondsOverride replaces idleSec', async () => {
    await renderKiosk({ dashboard: { idleSecondsOverride: 30 } });
    await advanceTime(DIM_MS);
    expect(getOverlayOpacity()).toBe(0);

    await advanceTime(15_000);

    expect(getOverlayOpacity()).toBe(0.8);
});

test('the dimming fade lasts fadeMs', async () => {
    await renderKiosk({ settings: { fadeMs: 3000 } });

    await advanceTime(15_500);

    expect(getOverlayOpacity()).toBeCloseTo(0.4, 1);
});

test('the overlay is clear 150 ms after touch-down, with the finger still down', async () => {
    await renderKiosk();
    await advanceTime(DIM_MS);
    const touchedAt = Date.now();

    await startTouch();
    await advanceTime(touchedAt + 150 - Date.now());

    expect(getOverlayOpacity()).toBe(0);
});

test('a held finger prevents dimming', async () => {
    await renderKiosk();

    await startTouch();
    await advanceTime(2 * DIM_MS);

    expect(getOverlayOpacity()).toBe(0);
});

test('a touch that the page takes over for scrolling does not prevent dimming', async () => {
    await renderKiosk();

    await startTouch();
    await callTouchObserver('onTouchesCancel');
    await advanceTime(DIM_MS);

    expect(getOverlayOpacity()).toBe(0.8);
});

test('typing in the page restarts the idle timer', async () => {
    const { webViews } = await renderKiosk();
    await advanceTime(10_000);

    await act(() => webViews.getView().document.dispatchEvent('input'));
    await advanceTime(10_000);

    expect(getOverlayOpacity()).toBe(0);
});

test('an input event that the page dispatches itself is not activity', async () => {
    const { webViews } = await renderKiosk();
    await advanceTime(10_000);

    await act(() => webViews.getView().document.dispatchEvent('input', { isTrusted: false }));
    await advanceTime(10_000);

    expect(getOverlayOpacity()).toBe(0.8);
});

test('dimming closes an abandoned keyboard', async () => {
    const { webViews } = await renderKiosk();

    await advanceTime(DIM_MS);

    expect(webViews.getView().document.window.document.activeElement.blur).toHaveBeenCalledTimes(1);
});

test('dimming and waking do not render the web view', async () => {
    const { webViews } = await renderKiosk();
    const { renderCount } = webViews.getView();

    await advanceTime(DIM_MS);
    await touchScreen();
    await advanceTime(DIM_MS);

    expect(webViews.getView().renderCount).toBe(renderCount);
});

test('a dimmed hour causes no React commit', async () => {
    const { getCommitCount } = await renderNightKioskAt('23:00');
    await advanceTime(DIM_MS);
    const commitCount = getCommitCount();

    await advanceTime(3_600_000, 5000);

    expect(getCommitCount()).toBe(commitCount);
});

test('time in Settings does not count towards the idle timeout', async () => {
    await renderKiosk();
    await openSettingsByGesture();
    await advanceTime(DIM_MS);

    await pressButton('Show panel');
    await advanceTime(14_000);

    expect(getOverlayOpacity()).toBe(0);
});

test.each([
    [true, '#331400'],
    [false, '#000000'],
])('with isPro %s the overlay colour is %s', async (isPro, expectedColor) => {
    await renderKiosk({ isPro, settings: { overlayColor: '#331400' } });

    expect(getOverlayStyle().backgroundColor).toBe(expectedColor);
});

test.each([
    ['21:59', 0.95],
    ['05:59', 0.8],
])('a display dimmed at %s changes to %d at the night boundary', async (time, expectedOpacity) => {
    await renderNightKioskAt(time);

    await advanceTime(62_000, 500);

    expect(getOverlayOpacity()).toBe(expectedOpacity);
});

test('a face in view prevents dimming', async () => {
    const { setIsFacePresent } = await renderProximityKiosk();

    await setIsFacePresent(true);
    await advanceTime(3 * DIM_MS);

    expect(getOverlayOpacity()).toBe(0);
});

test('a touch with no face in view gets a full idle period', async () => {
    const { setIsFacePresent } = await renderProximityKiosk();
    await setIsFacePresent(true);
    await setIsFacePresent(false);
    await advanceTime(3000);

    await touchScreen();
    await advanceTime(14_000);

    expect(getOverlayOpacity()).toBe(0);
});

test('after random touches, faces and delays the overlay never stays in a fade', async () => {
    const { appLifecycle, setIsFacePresent } = await renderProximityKiosk({ fadeMs: 3000 });
    const actions = fc.constantFrom(
        touchScreen,
        () => setIsFacePresent(true),
        () => setIsFacePresent(false),
        () => act(() => appLifecycle.setIsForeground(!appLifecycle.getIsForeground())),
        ...[50, 6000, 16_000].map((delayMs) => () => advanceTime(delayMs, 1000)),
    );

    await fc.assert(
        fc.asyncProperty(fc.array(actions), async (sequence) => {
            for (const runAction of sequence) await runAction();
            await advanceTime(22_000, 1000);
            expect([0, 0.8]).toContain(getOverlayOpacity());
        }),
        { seed: 5, numRuns: 30 },
    );
});
