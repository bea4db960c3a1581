export const MINUTE_MS = 60_000;

function terminateRenderers({ webViews }) {
    for (const view of webViews.getViews()) view.terminateRenderer();
}

/**
 * `respond` replaces every page response while the fault lasts, and `start` begins the fault. Most
 * terminate the renderers, so that each page has to load during it.
 */
export const FAULTS = {
    serverOutage: {
        maxDurationMs: 5 * MINUTE_MS,
        recoveryLimitMs: 30_000,
        respond: () => ({ statusCode: 502 }),
        start: terminateRenderers,
    },
    networkOutage: {
        maxDurationMs: 10 * MINUTE_MS,
        recoveryLimitMs: 30_000,
        respond: () => ({ failure: 'unreachable' }),
        start({ homeServer, network }) {
            network.setIsConnected(false);
            homeServer.setFailure('closed');
            homeServer.closeSockets();
        },
    },
    homeServerOutage: {
        maxDurationMs: 60 * MINUTE_MS,
        recoveryLimitMs: 30_000,
        start({ homeServer }) {
            homeServer.setFailure('closed');
            homeServer.closeSockets();
        },
    },
    hungLoad: {
        maxDurationMs: 5 * MINUTE_MS,
        recoveryLimitMs: 60_000,
        respond: () => ({ failure: 'unresponsive' }),
        start: terminateRenderers,
    },
    crash: { recoveryLimitMs: 30_000, maxDurationMs: 0, start: terminateRenderers },
    freeze: {
        recoveryLimitMs: 30_000,
        maxDurationMs: 0,
        start({ getVisibleView }) {
            getVisibleView().isFrozen = true;
        },
    },
    crashLoop: {
        maxDurationMs: 20 * MINUTE_MS,
        recoveryLimitMs: 300_000,
        respond: (url, { webViews }) => ({
            runPageScripts: () => setTimeout(() => webViews.getView(url)?.terminateRenderer(), 10),
        }),
        start: terminateRenderers,
    },
};
