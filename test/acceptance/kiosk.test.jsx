import { act, screen } from '@testing-library/react-native';

import { buildCycle, ENERGY, GREENHOUSE } from '../helpers/configFixtures';
import {
    getOverlayOpacity,
    getOverlayStyle,
    getVisibleDashboardUrl,
    renderKiosk,
    startTouch,
    touchScreen,
} from '../helpers/kioskDriver';
import { advanceTime, createTestServices, renderApp } from '../helpers/renderApp';

function renderCycle(cycleFields) {
    const dashboards = [ENERGY, GREENHOUSE];
    const cycle = buildCycle(dashboards, [20, 40], cycleFields);
    return renderApp({ isPro: true, config: { dashboards, cycle, settings: { idleSec: 15 } } });
}

async function renderKioskAfterFaceLeft() {
    const app = await renderKiosk({
        services: createTestServices({ isPro: true, camera: { permission: 'granted' } }),
        settings: { idleSec: 120, proximityEnabled: true, proximityAwaySec: 10 },
    });
    await act(() => app.camera.setIsFacePresent(true));
    await act(() => app.camera.setIsFacePresent(false));
    return app;
}

function renderOfflineKiosk() {
    const services = createTestServices({ network: { isConnected: false } });
    services.webViews.setResponder(() => ({ failure: 'unreachable' }));
    return renderKiosk({ services });
}

test('check 2: the overlay fades to dimLevel after idleSec', async () => {
    await renderKiosk({ settings: { idleSec: 15, dimLevel: 0.8 } });
    await advanceTime(13_900);
    expect(getOverlayOpacity()).toBe(0);

    await advanceTime(1200);

    expect(getOverlayOpacity()).toBe(0.8);
});

test('check 2: a touch clears the overlay and keeps the same document', async () => {
    const { webViews } = await renderKiosk();
    const { document } = webViews.getView();
    await advanceTime(16_000);

    await touchScreen();
    await advanceTime(200);

    expect(getOverlayOpacity()).toBe(0);
    expect(webViews.getView().document).toBe(document);
});

test('check 3: the overlay takes the whole touch that wakes the display', async () => {
    await renderKiosk();
    await advanceTime(16_000);

    const endTouch = await startTouch();
    await advanceTime(1000);
    expect(getOverlayOpacity()).toBe(0);
    expect(getOverlayStyle().pointerEvents).toBe('auto');

    await endTouch();
    expect(getOverlayStyle().pointerEvents).toBe('none');
});

test('check 6: each dashboard shows for its duration, with no loading state', async () => {
    await renderCycle();
    await advanceTime(4000);

    const urlsEveryTenSec = [];
    for (let sampleIndex = 0; sampleIndex < 8; sampleIndex += 1) {
        urlsEveryTenSec.push(getVisibleDashboardUrl());
        await advanceTime(10_000);
    }

    const [first, second] = [ENERGY.url, GREENHOUSE.url];
    expect(urlsEveryTenSec).toEqual([first, first, second, second, second, second, first, first]);
});

test('check 7: disabledWhileCycling keeps the display awake past idleSec', async () => {
    await renderCycle({ dimMode: 'disabledWhileCycling' });

    await advanceTime(60_000);

    expect(getOverlayOpacity()).toBe(0);
});

test('check 8: the overlay reaches nightDimLevel after the clock is set to 23:30', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 9, 12, 0) });
    await renderKiosk({ isPro: true, settings: { nightEnabled: true, nightDimLevel: 0.95 } });

    jest.setSystemTime(new Date(2027, 0, 9, 23, 30));
    await advanceTime(16_000);

    expect(getOverlayOpacity()).toBe(0.95);
});

test('check 9: the display dims about proximityAwaySec after the face leaves', async () => {
    await renderKioskAfterFaceLeft();
    await advanceTime(9500);
    expect(getOverlayOpacity()).toBe(0);

    await advanceTime(3500);

    expect(getOverlayOpacity()).toBe(0.8);
});

test('check 9: a returning face wakes the display', async () => {
    const { camera } = await renderKioskAfterFaceLeft();
    await advanceTime(15_000);

    await act(() => camera.setIsFacePresent(true));
    await advanceTime(200);

    expect(getOverlayOpacity()).toBe(0);
});

test('check 12: the error card offers Retry while offline', async () => {
    await renderOfflineKiosk();

    await advanceTime(5000);

    expect(screen.getByText(/not connected to a network/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('check 12: the page recovers when the network returns', async () => {
    const { network, webViews } = await renderOfflineKiosk();
    await advanceTime(5000);

    webViews.setResponder(() => ({}));
    await act(() => network.setIsConnected(true));
    await advanceTime(500);

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});
