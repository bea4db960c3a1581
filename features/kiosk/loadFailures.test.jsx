import { act, screen } from '@testing-library/react-native';

import { ENERGY } from '../../test/helpers/configFixtures';
import {
    getOverlayOpacity,
    getVisibleDashboardUrl,
    renderKiosk,
} from '../../test/helpers/kioskDriver';
import { advanceTime, createTestServices, pressButton } from '../../test/helpers/renderApp';

const renderFailingKiosk = () => renderKiosk({ respond: () => ({ statusCode: 502 }) });

async function interruptNetwork(network, durationMs) {
    await act(() => network.setIsConnected(false));
    await advanceTime(durationMs);
}

test('a cover hides the web view until the document is ready', async () => {
    await renderKiosk({ respond: () => ({ failure: 'unresponsive' }) });

    expect(screen.getByText('Opening Energy')).toBeVisible();
    expect(getVisibleDashboardUrl()).toBeNull();
});

test.each([
    [{ failure: 'unreachable' }, /Nothing answered/],
    [{ failure: 'unknownHost' }, /No server with this name/],
    [{ failure: 'certificate' }, /certificate.*Ignore TLS errors/],
    [{ statusCode: 502 }, /error 502/],
    [{ statusCode: 504 }, /error 504/],
    [{ statusCode: 404, contentType: 'text/plain' }, /error 404/],
    [{ statusCode: 401, contentType: 'text/plain' }, /user name and password/],
])('the error card explains the response %j', async (response, expectedText) => {
    await renderKiosk({ respond: () => response });

    expect(screen.getByText(expectedText)).toBeVisible();
});

test('a load that hangs for 30 s shows the error card', async () => {
    await renderKiosk({ respond: () => ({ failure: 'unresponsive' }) });

    await advanceTime(30_000);

    expect(screen.getByText(/taking too long/)).toBeVisible();
});

test.each([401, 403, 404])('an HTML %d page shows, with no retry', async (statusCode) => {
    const { webViews } = await renderKiosk({ respond: () => ({ statusCode }) });

    await advanceTime(90_000, 1000);

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
    expect(webViews.requestedUrls).toHaveLength(1);
});

test('a history change does not start a load timeout', async () => {
    const { webViews } = await renderKiosk();

    await act(() => webViews.getView().pushHistoryState(`${ENERGY.url}/panel`));
    await advanceTime(35_000, 1000);

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});

test('a failed page is retried every 30 s until it loads', async () => {
    const { webViews } = await renderFailingKiosk();
    await advanceTime(60_000);

    webViews.setResponder(() => ({}));
    await advanceTime(30_000);

    expect(webViews.requestedUrls).toHaveLength(4);
    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});

test('the error card counts down to the next retry', async () => {
    await renderFailingKiosk();

    await advanceTime(5500);

    expect(screen.getByText('Trying again in 23 s')).toBeVisible();
});

test('Retry requests the page at once', async () => {
    const { webViews } = await renderFailingKiosk();

    await pressButton('Retry');

    expect(webViews.requestedUrls).toHaveLength(2);
});

test('a return to the foreground retries at once', async () => {
    const { appLifecycle, webViews } = await renderFailingKiosk();

    await act(() => appLifecycle.setIsForeground(false));
    await act(() => appLifecycle.setIsForeground(true));

    expect(webViews.requestedUrls).toHaveLength(2);
});

test('a returning network retries at once', async () => {
    const { network, webViews } = await renderFailingKiosk();
    await interruptNetwork(network, 1000);

    await act(() => network.setIsConnected(true));

    expect(webViews.requestedUrls).toHaveLength(2);
});

test('the overlay dims the error card', async () => {
    await renderFailingKiosk();

    await advanceTime(16_000);

    expect(getOverlayOpacity()).toBe(0.8);
});

test.each([
    [4000, ENERGY.url],
    [6000, null],
])('after %d ms offline the visible page is %s', async (durationMs, expectedUrl) => {
    const { network } = await renderKiosk();

    await interruptNetwork(network, durationMs);

    expect(getVisibleDashboardUrl()).toBe(expectedUrl);
});

test('a loaded page outlasts an outage without reloading', async () => {
    const { network, webViews } = await renderKiosk();
    await interruptNetwork(network, 60_000);

    await act(() => network.setIsConnected(true));

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
    expect(webViews.requestedUrls).toHaveLength(1);
});

test('the offline card clears when the connection returns without an event', async () => {
    const { network } = await renderKiosk();
    await interruptNetwork(network, 6000);

    jest.spyOn(network, 'getIsConnected').mockResolvedValue(true);
    await advanceTime(30_000, 1000);

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});

test('the page loads while the app store does not answer', async () => {
    await renderKiosk({
        services: createTestServices({ billing: { initialFailure: 'unresponsive' } }),
    });

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});
