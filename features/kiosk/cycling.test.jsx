import { act, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildCycle, ENERGY, GREENHOUSE, HOMELAB } from '../../test/helpers/configFixtures';
import {
    getOverlayOpacity,
    getVisibleDashboardUrl,
    touchScreen,
} from '../../test/helpers/kioskDriver';
import { advanceTime, renderApp } from '../../test/helpers/renderApp';

const DASHBOARDS = [ENERGY, GREENHOUSE, HOMELAB];
const TURN_MS = 10_000;

function renderCycle({ preload = true, respond } = {}) {
    const cycle = buildCycle(DASHBOARDS, [10, 10, 10], { preload });
    const config = { dashboards: DASHBOARDS, cycle, settings: { idleSec: 25 } };
    return renderApp({ isPro: true, config, respond });
}

const getLayers = () => screen.getAllByTestId('dashboard-layer', { includeHiddenElements: true });

test('two rounds request each page once', async () => {
    const { webViews } = await renderCycle();

    await advanceTime(6 * TURN_MS);

    expect(webViews.requestedUrls).toEqual(DASHBOARDS.map((dashboard) => dashboard.url));
});

test('only the visible page takes touches', async () => {
    await renderCycle();

    await advanceTime(TURN_MS);

    const pointerEvents = getLayers().map(
        ({ props }) => StyleSheet.flatten(props.style).pointerEvents,
    );
    expect(pointerEvents).toEqual(['none', 'auto', 'none']);
});

test('one page is opaque throughout a round', async () => {
    await renderCycle();

    for (let elapsedMs = 0; elapsedMs < 3.2 * TURN_MS; elapsedMs += 100) {
        await advanceTime(100);
        expect(getLayers().map((layer) => getAnimatedStyle(layer).opacity)).toContain(1);
    }
});

test('advancing does not restart the idle timer', async () => {
    await renderCycle();

    await advanceTime(26_000);

    expect(getOverlayOpacity()).toBe(0.8);
});

test.each([
    ['a touch', touchScreen],
    ['typing', (webViews) => act(() => webViews.getView().document.dispatchEvent('input'))],
])('%s pauses the cycle for one idle period', async (description, interact) => {
    const { webViews } = await renderCycle();

    await interact(webViews);
    await advanceTime(24_000);
    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);

    await advanceTime(1500 + TURN_MS);
    expect(getVisibleDashboardUrl()).toBe(GREENHOUSE.url);
});

test.each(['unreachable', 'unresponsive'])(
    'a page whose server is %s is skipped',
    async (failure) => {
        await renderCycle({ respond: (url) => url === GREENHOUSE.url && { failure } });

        await advanceTime(TURN_MS);

        expect(getVisibleDashboardUrl()).toBe(HOMELAB.url);
    },
);

test('a visible page that fails is skipped immediately', async () => {
    await renderCycle({ respond: (url) => url === ENERGY.url && { statusCode: 502 } });

    expect(getVisibleDashboardUrl()).toBe(GREENHOUSE.url);
});

test('a signed-out page keeps its turn', async () => {
    const dashboards = [ENERGY, { ...GREENHOUSE, credentialRef: 'missing' }];
    await renderApp({
        isPro: true,
        config: { dashboards, cycle: buildCycle(dashboards, [10, 10]) },
    });

    await advanceTime(TURN_MS);

    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('the error card shows when every page has failed', async () => {
    await renderCycle({ respond: () => ({ statusCode: 502 }) });

    await advanceTime(TURN_MS);

    expect(screen.getByRole('heading', { name: 'Can’t reach Energy' })).toBeOnTheScreen();
});

test('without preload only the visible page is mounted', async () => {
    const { webViews } = await renderCycle({ preload: false });

    await advanceTime(TURN_MS);

    expect(webViews.getViews().map((view) => view.getUrl())).toEqual([GREENHOUSE.url]);
});

test('a page that is suspended while hidden is not classified as frozen', async () => {
    const { webViews } = await renderCycle();
    const hiddenView = webViews.getView(HOMELAB.url);

    hiddenView.isFrozen = true;
    await touchScreen();
    await advanceTime(40_000);

    expect(webViews.getView(HOMELAB.url)).toBe(hiddenView);
});

test('a frozen page is detected across turns that are shorter than the heartbeat limit', async () => {
    const { webViews } = await renderCycle();

    webViews.getView(ENERGY.url).isFrozen = true;
    await advanceTime(15 * TURN_MS, 500);

    expect(webViews.getView(ENERGY.url).isFrozen).toBe(false);
});

test('a renderer crash remounts every view that shared the renderer', async () => {
    const { webViews } = await renderCycle();
    const originalViews = webViews.getViews();

    await act(() => originalViews[1].terminateRenderer());
    await advanceTime(2000);

    const newViews = webViews.getViews().filter((view) => !originalViews.includes(view));
    expect(newViews).toHaveLength(Platform.select({ ios: 1, android: 3 }));
});

test('a lapse during the cycle leaves only the active dashboard', async () => {
    const { billing, webViews } = await renderCycle();
    await advanceTime(TURN_MS);

    await act(() => billing.setPro(false));
    await advanceTime(2 * TURN_MS);

    expect(webViews.getViews()).toHaveLength(1);
    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});
