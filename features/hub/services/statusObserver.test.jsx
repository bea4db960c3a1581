import { act } from '@testing-library/react-native';

import { buildCycle, ENERGY, HOMELAB } from '../../../test/helpers/configFixtures';
import { PANEL_CONFIG, renderPairedKiosk } from '../../../test/helpers/hubDriver';
import {
    getOverlayOpacity,
    openSettingsByGesture,
    touchScreen,
} from '../../../test/helpers/kioskDriver';
import { advanceTime, createTestServices } from '../../../test/helpers/renderApp';

function renderFailingPanel() {
    const services = createTestServices();
    services.webViews.setResponder(() => ({ failure: 'unreachable' }));
    const dashboards = [{ ...ENERGY, url: `${ENERGY.url}?apiKey=secret` }];
    return renderPairedKiosk({ services, config: { dashboards } });
}

test('reports the complete status', async () => {
    const app = await renderPairedKiosk();

    expect(app.getReportedStatus()).toEqual({
        displayState: 'awake',
        isKioskShowing: true,
        visibleDashboardId: ENERGY.id,
        pageError: null,
        isPageStable: false,
        batteryPercent: 78,
        isCharging: true,
        appVersion: expect.any(String),
        dashboards: [
            { id: 'energy', name: 'Energy', templateId: 'graphs', isLocked: false },
            { id: 'homelab', name: 'Homelab', templateId: 'dash1', isLocked: true },
        ],
    });
});

test('reports the display dimming', async () => {
    const app = await renderPairedKiosk();
    await advanceTime(17_000, 1000);

    expect(app.getReportedStatus().displayState).toBe('dimmed');
});

test('reports a battery level that changes without an event', async () => {
    const app = await renderPairedKiosk();

    app.battery.getPowerState = async () => ({ level: 0.574, isCharging: false });
    await advanceTime(60_000, 10_000);

    expect(app.getReportedStatus()).toMatchObject({ batteryPercent: 57, isCharging: false });
});

test('reports a page error with its host and no query string', async () => {
    const app = await renderFailingPanel();

    expect(app.getReportedStatus().pageError).toEqual({
        code: 'unreachable',
        host: 'grafana.local:3000',
    });
    expect(JSON.stringify(app.hub.socketEvents)).not.toContain('secret');
});

test('keeps a page error set through retries', async () => {
    const { hub } = await renderFailingPanel();
    hub.socketEvents.length = 0;

    await advanceTime(130_000, 1000);

    const errorCodes = hub.getPayloads('status').map((status) => status.pageError?.code);
    expect(new Set(errorCodes)).toEqual(new Set(['unreachable']));
});

test('never reports a page as stable while it fails after each load', async () => {
    const { hub, webViews } = await renderPairedKiosk();

    for (let crashCount = 0; crashCount < 5; crashCount += 1) {
        await advanceTime(40_000, 1000);
        await act(() => webViews.getView().terminateRenderer());
    }

    expect(hub.getPayloads('status').map((status) => status.isPageStable)).not.toContain(true);
});

test('reports a page as stable after a minute without failure', async () => {
    const app = await renderPairedKiosk();

    await advanceTime(61_000, 1000);

    expect(app.getReportedStatus().isPageStable).toBe(true);
});

test('reports a timeout for a page that does not load within its turn', async () => {
    const app = await renderPairedKiosk({
        isPro: true,
        config: {
            ...PANEL_CONFIG,
            cycle: buildCycle([ENERGY, HOMELAB], [10, 10], { preload: false }),
        },
        respond: (url) => url === ENERGY.url && { failure: 'unresponsive' },
    });

    await advanceTime(12_000);

    expect(app.getReportedStatus().pageError).toEqual({
        code: 'timeout',
        host: 'grafana.local:3000',
    });
});

test('reports the recovery of a crashed page', async () => {
    const app = await renderPairedKiosk();

    await act(() => app.webViews.getView().terminateRenderer());
    await advanceTime(2000);

    expect(app.hub.getPayloads('page_recovered')).toEqual([{ reason: 'crashed' }]);
});

describe('with proximity on', () => {
    async function renderProximityPanel(cycle) {
        const settings = { idleSec: 15, proximityEnabled: true };
        const app = await renderPairedKiosk({
            services: createTestServices({ isPro: true, camera: { permission: 'granted' } }),
            config: { ...PANEL_CONFIG, cycle, settings },
        });
        // `isPageStable` changes once, a minute after launch.
        await advanceTime(61_000, 1000);
        return app;
    }

    test('withholds the display state', async () => {
        const app = await renderProximityPanel();

        expect(app.getReportedStatus().displayState).toBeNull();
    });

    test('sends nothing when a face wakes the display', async () => {
        const { hub, camera } = await renderProximityPanel();
        hub.socketEvents.length = 0;

        await advanceTime(17_000, 1000);
        expect(getOverlayOpacity()).toBeCloseTo(0.8);
        await act(() => camera.setIsFacePresent(true));
        await advanceTime(1000);

        expect(getOverlayOpacity()).toBe(0);
        expect(hub.socketEvents).toEqual([]);
    });

    test('sends nothing when a touch pauses the cycle', async () => {
        const { hub } = await renderProximityPanel(buildCycle([ENERGY, HOMELAB], [10, 10]));
        hub.socketEvents.length = 0;

        await touchScreen();
        await advanceTime(60_000, 1000);

        expect(hub.socketEvents).toEqual([]);
    });

    test('sends nothing when Settings opens', async () => {
        const { hub, getPathname } = await renderProximityPanel();
        hub.socketEvents.length = 0;

        await openSettingsByGesture();

        expect(getPathname()).toBe('/settings');
        expect(hub.socketEvents).toEqual([]);
    });
});
