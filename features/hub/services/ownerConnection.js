import { createSerialQueue } from '../../../utils/serialQueue';
import { QUERY_KEYS } from '../constants';
import { openHubSocket } from './hubSocket';

function upsertPanel(panels, panel) {
    return panels.some(({ id }) => id === panel.id)
        ? panels.map((cachedPanel) => (cachedPanel.id === panel.id ? panel : cachedPanel))
        : [...panels, panel];
}

/** Keeps the owner's cached data live. Returns a function that stops it. */
export function startOwnerConnection({ hubStore, queryClient, services }) {
    const enqueue = createSerialQueue();

    function updatePanels(getNextPanels) {
        enqueue(async () => {
            // A response in flight may predate this event and would overwrite it, so wait for it.
            await queryClient.refetchQueries(
                { queryKey: QUERY_KEYS.panels, fetchStatus: 'fetching' },
                { cancelRefetch: false },
            );
            queryClient.setQueryData(
                QUERY_KEYS.panels,
                (panels) => panels && getNextPanels(panels),
            );
        });
    }

    function handleActivity({ kind }) {
        queryClient.invalidateQueries({ queryKey: QUERY_KEYS.activity });
        if (kind === 'backup_created') {
            queryClient.invalidateQueries({ queryKey: QUERY_KEYS.backups });
        }
    }

    async function handleConnectionChange(isConnected) {
        hubStore.setState({ ownerConnection: isConnected ? 'connected' : 'interrupted' });
        if (!isConnected) return;
        // The hub replays no events, so data that was requested before this connect may be stale.
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries();
    }

    const socket = openHubSocket({
        access: hubStore.getAccess('session'),
        services,
        namespace: '/owner',
        onConnectionChange: handleConnectionChange,
        eventHandlers: {
            panel_updated: (panel) => updatePanels((panels) => upsertPanel(panels, panel)),
            panel_removed: (panel) =>
                updatePanels((panels) => panels.filter(({ id }) => id !== panel.id)),
            activity_created: handleActivity,
        },
    });

    return function stopOwnerConnection() {
        socket.closeSocket();
        hubStore.setState({ ownerConnection: 'connecting' });
    };
}
