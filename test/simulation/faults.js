function terminateRenderers({ webViews }) {
    for (const view of webViews.getViews()) view.terminateRenderer();
}

/**
 * `respond` replaces every page response while the fault lasts, and `start` begins the fault. Most
 * terminate the renderers, so that each page has to load during it.
 */
export const FAULTS = {
    serverOutage: {
        recoveryLimitMs: 30_000,
        respond: () => ({ statusCode: 502 }),
        start: terminateRenderers,
    },
    networkOutage: {
        recoveryLimitMs: 30_000,
        respond: () => ({ failure: 'unreachable' }),
        start({ homeServer, network }) {
            network.setIsConnected(false);
            homeServer.setFailure('closed');
            homeServer.closeSockets();
        },
    },
    homeServerOutage: {
        recoveryLimitMs: 30_000,
        start({ homeServer }) {
            homeServer.setFailure('closed');
            homeServer.closeSockets();
        },
    },
    hungLoad: {
        recoveryLimitMs: 60_000,
        respond: () => ({ failure: 'unresponsive' }),
        start: terminateRenderers,
    },
    crash: { recoveryLimitMs: 30_000, isInstant: true, start: terminateRenderers },
    freeze: {
        recoveryLimitMs: 30_000,
        isInstant: true,
        start({ getVisibleView }) {
            getVisibleView().isFrozen = true;
        },
    },
    crashLoop: {
        recoveryLimitMs: 300_000,
        respond: (url, { webViews }) => ({
            runPageScripts: () => setTimeout(() => webViews.getView(url)?.terminateRenderer(), 10),
        }),
        start: terminateRenderers,
    },
};
