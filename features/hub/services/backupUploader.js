import { getBackoffDelay } from '../../../utils/backoff';
import { serializeExportFile } from '../../../utils/exportFile';
import { createSerialQueue } from '../../../utils/serialQueue';
import { LOG_SOURCE } from '../constants';
import { createPanelApi } from './hubApi';

export const BACKUP_DEBOUNCE_MS = 10_000;
const RETRY_BACKOFF = { initialMs: 30_000, maxMs: 15 * 60_000 };

/**
 * Uploads the export file after each connect, and after changes once they have settled. Returns a
 * function that stops it.
 */
export function startBackupUploader({ hubStore, services: { configStore, debugLog } }) {
    const panelApi = createPanelApi(hubStore.getAccess('pairing'));
    // Overlapping uploads could arrive out of order and make an older file the newest backup.
    const enqueue = createSerialQueue();
    let uploadedText = null;
    let failureCount = 0;
    let isStopped = false;
    let timeout;

    async function uploadChanges() {
        const { config } = configStore.getState();
        const fileText = serializeExportFile(config);
        const isConnected = hubStore.getState().panelConnection === 'connected';
        // An empty file would become the backup that is offered to a replacement tablet.
        const isEmpty = config.dashboards.length === 0;
        if (isStopped || !isConnected || isEmpty || fileText === uploadedText) return;

        const backup = await panelApi.uploadBackup(fileText);
        uploadedText = fileText;
        failureCount = 0;
        if (!isStopped) hubStore.setState({ lastUpload: { savedAt: backup.createdAt } });
    }

    function handleFailure(error) {
        if (isStopped) return;
        // The hub may have stored the file although its response was lost.
        uploadedText = null;
        failureCount += 1;
        debugLog.logError(LOG_SOURCE, `Backup failed: ${error.message}`);
        hubStore.setState({ lastUpload: { error } });
        scheduleUpload(getBackoffDelay(failureCount, RETRY_BACKOFF));
    }

    function scheduleUpload(delayMs) {
        clearTimeout(timeout);
        timeout = setTimeout(() => enqueue(uploadChanges).catch(handleFailure), delayMs);
    }

    const subscriptions = [
        configStore.subscribe(() => scheduleUpload(BACKUP_DEBOUNCE_MS)),
        hubStore.subscribe((state, previousState) => {
            if (state.panelConnection === previousState.panelConnection) return;
            // The hub may have lost the backup meanwhile, and it ignores an identical upload.
            uploadedText = null;
            scheduleUpload(0);
        }),
    ];
    scheduleUpload(0);

    return function stopBackupUploader() {
        isStopped = true;
        clearTimeout(timeout);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        hubStore.setState({ lastUpload: null });
    };
}
