import { act } from '@testing-library/react-native';

import { ENERGY } from '../../test/helpers/configFixtures';
import {
    getOverlayOpacity,
    getVisibleDashboardUrl,
    performGesture,
    renderKiosk,
    touchScreen,
} from '../../test/helpers/kioskDriver';
import { advanceTime } from '../../test/helpers/renderApp';

/** Terminates the renderer, and returns the seconds until a new view has mounted. */
async function measureRemountDelay(webViews) {
    await act(() => webViews.getView().terminateRenderer());
    let delaySec = 0;
    for (; !webViews.getView() && delaySec < 600; delaySec += 1) await advanceTime(1000, 1000);
    await advanceTime(100);
    return delaySec;
}

test('a renderer crash while dimmed mounts a new view under the unchanged overlay', async () => {
    const { webViews } = await renderKiosk();
    await advanceTime(16_000);
    const crashedView = webViews.getView();

    await measureRemountDelay(webViews);

    expect(webViews.getView()).not.toBe(crashedView);
    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
    expect(getOverlayOpacity()).toBe(0.8);
});

test('a renderer crash and its recovery are logged', async () => {
    const { readLogMessages, webViews } = await renderKiosk();

    await measureRemountDelay(webViews);

    expect(readLogMessages()).toEqual(['Showing again', 'The page crashed']);
});

test('repeated crashes back off up to 4 minutes', async () => {
    const { webViews } = await renderKiosk();

    const delaysSec = [];
    while (delaysSec.length < 10) delaysSec.push(await measureRemountDelay(webViews));

    expect(delaysSec).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 240, 240]);
});

test('a stable period resets the crash backoff', async () => {
    const { webViews } = await renderKiosk();
    await measureRemountDelay(webViews);

    await advanceTime(301_000, 1000);

    expect(await measureRemountDelay(webViews)).toBe(1);
});

test('a page that misses its heartbeats is remounted within 30 s', async () => {
    const { webViews } = await renderKiosk();

    webViews.getView().isFrozen = true;
    await advanceTime(30_000);

    expect(webViews.getView().isFrozen).toBe(false);
    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});

test('a frozen page is still detected after a reload was requested', async () => {
    const { readLogMessages, webViews } = await renderKiosk();
    webViews.getView().isFrozen = true;
    webViews.setResponder(() => ({ failure: 'unresponsive' }));

    await performGesture('pull-to-refresh', { translationY: 150 });
    await advanceTime(27_000);

    expect(readLogMessages()).toEqual(['The page froze']);
});

test('a page that is suspended in the background is not classified as frozen', async () => {
    const { appLifecycle, webViews } = await renderKiosk();
    const view = webViews.getView();

    await act(() => appLifecycle.setIsForeground(false));
    view.isFrozen = true;
    await advanceTime(120_000, 1000);

    expect(webViews.getView()).toBe(view);
});

test('the timed reload runs at each interval', async () => {
    const { webViews } = await renderKiosk({ dashboard: { reloadIntervalSec: 60 } });

    await advanceTime(125_000, 1000);

    expect(webViews.requestedUrls).toHaveLength(3);
});

test('a due reload waits until the idle timeout elapses', async () => {
    const { webViews } = await renderKiosk({ dashboard: { reloadIntervalSec: 60 } });
    await advanceTime(55_000, 1000);

    await touchScreen();
    await advanceTime(14_000, 1000);
    expect(webViews.requestedUrls).toHaveLength(1);

    await advanceTime(2000, 1000);
    expect(webViews.requestedUrls).toHaveLength(2);
});
