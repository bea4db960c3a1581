import { LOG_SOURCE } from '../constants';
import { createPanelApi } from './hubApi';
import { openHubSocket } from './hubSocket';
import { observePanelStatus } from './statusObserver';

/**
 * Reports this panel's status and carries out the hub's commands, without rendering anything.
 * Returns a function that stops it.
 */
export function startPanelConnection({ hubStore, kioskStore, services, isPro, appVersion }) {
    const { debugLog } = services;
    const access = hubStore.getAccess('pairing');
    const statusObserver = observePanelStatus(
        { services, kioskStore, isPro, appVersion },
        (status) => sendEvent('status', status),
    );
    const stopObservingRecoveries = kioskStore.onPageRecovery(({ cause }) =>
        sendEvent('page_recovered', { reason: cause }),
    );
    const socket = openHubSocket({
        access,
        services,
        namespace: '/panel',
        onConnectionChange: handleConnectionChange,
        eventHandlers: {
            command: handleCommand,
            panel_renamed: (identity) => saveName(identity).catch(logError),
        },
    });

    function logError(error) {
        debugLog.logError(LOG_SOURCE, error);
    }

    function sendEvent(eventName, payload) {
        socket.emitEvent(eventName, payload, ({ ok, error }) => {
            if (!ok) logError(`The hub rejected the ${eventName} event: ${error.code}.`);
        });
    }

    function handleCommand({ type, dashboardId }, acknowledge) {
        // A newer hub may know further commands. It reports an unacknowledged one as timed out.
        if (!kioskStore.commandNames.includes(type)) return;
        acknowledge(kioskStore.runCommand({ name: type, dashboardId }));
    }

    async function saveName({ name }) {
        if (name === hubStore.getState().pairing?.name) return;
        await hubStore.updateCredentialIfCurrent('pairing', access.token, { name });
    }

    function handleConnectionChange(isConnected) {
        const panelConnection = isConnected ? 'connected' : 'interrupted';
        if (panelConnection === hubStore.getState().panelConnection) return;
        hubStore.setState({ panelConnection });
        debugLog.logInfo(LOG_SOURCE, isConnected ? 'Connected.' : 'No connection. Retrying.');
        if (!isConnected) return;

        // The hub replays no events, so each side may have missed a change.
        sendEvent('status', statusObserver.getStatus());
        createPanelApi(access).getIdentity().then(saveName).catch(logError);
    }

    return function stopPanelConnection() {
        statusObserver.stopObserving();
        stopObservingRecoveries();
        socket.closeSocket();
        hubStore.setState({ panelConnection: 'connecting' });
    };
}
