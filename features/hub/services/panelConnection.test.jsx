import { act, screen } from '@testing-library/react-native';

import { ENERGY, HOMELAB } from '../../../test/helpers/configFixtures';
import { PANEL_CONFIG, renderHubApp, renderPairedKiosk } from '../../../test/helpers/hubDriver';
import { PAIRING } from '../../../test/helpers/hubFixtures';
import {
    getOverlayOpacity,
    getVisibleDashboardUrl,
    touchScreen,
} from '../../../test/helpers/kioskDriver';
import { advanceTime } from '../../../test/helpers/renderApp';

describe('commands', () => {
    test('dim_display dims the Kiosk', async () => {
        const app = await renderPairedKiosk();

        expect(await app.sendCommand({ type: 'dim_display' })).toEqual({ ok: true });
        await advanceTime(1000);
        expect(getOverlayOpacity()).toBeCloseTo(0.8);
    });

    test('wake_display wakes the Kiosk', async () => {
        const app = await renderPairedKiosk();
        await advanceTime(17_000, 1000);

        expect(await app.sendCommand({ type: 'wake_display' })).toEqual({ ok: true });
        await advanceTime(300);
        expect(getOverlayOpacity()).toBe(0);
    });

    test('reload_dashboard requests the page again', async () => {
        const app = await renderPairedKiosk();

        await app.sendCommand({ type: 'reload_dashboard' });

        expect(app.webViews.requestedUrls).toEqual([ENERGY.url, ENERGY.url]);
    });

    test('show_dashboard switches the page without changing the saved setup', async () => {
        const app = await renderPairedKiosk({ isPro: true });

        await app.sendCommand({ type: 'show_dashboard', dashboardId: HOMELAB.id });
        await advanceTime(1000);

        expect(getVisibleDashboardUrl()).toBe(HOMELAB.url);
        expect(app.readStoredConfig().settings.activeDashboardId).toBe(ENERGY.id);
    });

    test.each([
        [HOMELAB.id, 'dashboard_locked'],
        ['deleted', 'dashboard_not_found'],
    ])('show_dashboard of %s on the free tier is refused with %s', async (dashboardId, error) => {
        const app = await renderPairedKiosk();

        const acknowledgement = await app.sendCommand({ type: 'show_dashboard', dashboardId });

        expect(acknowledgement).toEqual({ ok: false, error });
    });

    test('an unknown command is ignored', async () => {
        const { hub } = await renderPairedKiosk();
        const connection = hub.getConnection('/panel');
        const acknowledge = jest.fn();

        connection.emitUnvalidatedEvent('command', { type: 'restart_device' }, acknowledge);
        await advanceTime(100);

        expect(acknowledge).not.toHaveBeenCalled();
        expect(hub.getConnection('/panel')).toBe(connection);
    });

    test('a command is refused while a setup screen is open', async () => {
        const app = await renderPairedKiosk({ route: '/hub' });

        const acknowledgement = await app.sendCommand({ type: 'dim_display' });

        expect(acknowledgement).toEqual({ ok: false, error: 'kiosk_not_showing' });
    });
});

describe('reconnection', () => {
    test('resends the status after a server-side disconnect', async () => {
        const { hub } = await renderPairedKiosk();
        const statusCount = hub.getPayloads('status').length;

        hub.getConnection('/panel').disconnectClient();
        await advanceTime(1100);

        expect(hub.getPayloads('status')).toHaveLength(statusCount + 1);
    });

    test('backs off to jittered delays of 15 to 30 s', async () => {
        const { hub } = await renderPairedKiosk({ hubState: { availability: 'down' } });
        await advanceTime(3_600_000, 600_000);

        const times = hub.connectTimes.slice(5);
        const delays = times.slice(1).map((time, index) => time - times[index]);
        expect(Math.min(...delays)).toBeGreaterThanOrEqual(15_000);
        expect(Math.max(...delays)).toBeLessThanOrEqual(30_001);
        expect(new Set(delays).size).toBeGreaterThan(100);
    });

    test('skips the backoff when the network returns', async () => {
        const app = await renderPairedKiosk({ hubState: { availability: 'down' } });
        await act(() => app.network.setIsConnected(false));
        await advanceTime(120_000, 10_000);

        app.hub.availability = 'up';
        await act(() => app.network.setIsConnected(true));
        await advanceTime(10);

        expect(app.hub.getConnection('/panel')).toBeDefined();
    });

    test('abandons an unanswered handshake', async () => {
        const { hub } = await renderPairedKiosk({ hubState: { availability: 'unresponsive' } });

        hub.availability = 'up';
        await advanceTime(17_000, 1000);

        expect(hub.getConnection('/panel')).toBeDefined();
    });

    test('stops once the token is revoked', async () => {
        const app = await renderPairedKiosk();
        await app.revokeToken('/panel', PAIRING.token);
        const attemptCount = app.hub.connectTimes.length;

        await advanceTime(120_000, 10_000);

        expect(app.hub.connectTimes).toHaveLength(attemptCount);
        expect(app.readCredentials().pairing.token).toBeNull();
    });
});

describe('isolation from the Kiosk', () => {
    test.each(['/', '/hub'])('%s makes no request without a hub address', async (route) => {
        const { hub } = await renderHubApp({ route, hubUrl: null, config: PANEL_CONFIG });

        await advanceTime(600_000, 60_000);

        expect([...hub.requests, ...hub.connectTimes]).toEqual([]);
    });

    describe.each(['up', 'down', 'unresponsive'])('with the hub %s', (availability) => {
        const options = {
            hubState: { availability },
            pairing: { ...PAIRING, isBackupEnabled: true },
        };

        test('the dashboard shows at launch, with no message about the hub', async () => {
            await renderPairedKiosk(options);

            expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
            expect(screen.queryByText(/hub/i)).toBeNull();
        });

        test('the display dims and wakes on time', async () => {
            await renderPairedKiosk(options);
            await advanceTime(16_000, 500);
            expect(getOverlayOpacity()).toBeCloseTo(0.8);

            await touchScreen();
            await advanceTime(200);
            expect(getOverlayOpacity()).toBe(0);
        });

        test('an idle Kiosk causes no React commit', async () => {
            const app = await renderPairedKiosk(options);
            await advanceTime(20_000, 1000);
            const commitCount = app.getCommitCount();

            app.battery.setPowerState({ level: 0.5, isCharging: false });
            app.hub.getConnection('/panel')?.disconnectClient();
            await advanceTime(600_000, 10_000);

            expect(app.getCommitCount()).toBe(commitCount);
        });
    });
});
