import { z } from 'zod';
import { createStore } from 'zustand';

import { redactSecrets } from '../utils/redaction';
import { createSerialQueue } from '../utils/serialQueue';

export const MAX_LOG_ENTRY_COUNT = 200;
const MAX_MESSAGE_LENGTH = 500;
const STORAGE_KEY = 'debugLog';

const entriesSchema = z.array(
    z.object({
        id: z.int(),
        loggedAt: z.number(),
        level: z.enum(['info', 'error']),
        source: z.string(),
        message: z.string(),
        repeatCount: z.int(),
    }),
);

function prependEntry(entries, entry) {
    const [newest, ...older] = entries;
    if (newest?.source === entry.source && newest.message === entry.message) {
        return [{ ...newest, ...entry, repeatCount: newest.repeatCount + 1 }, ...older];
    }
    const id = (newest?.id ?? 0) + 1;
    return [{ ...entry, id, repeatCount: 1 }, ...entries].slice(0, MAX_LOG_ENTRY_COUNT);
}

/**
 * A zustand store of `{ entries }`, newest first, that persists across launches. Owners read and
 * share it, so `source` is a dashboard's name or a word such as "Storage".
 */
export function createDebugLog(preferences) {
    const store = createStore(() => ({ entries: [] }));
    const enqueue = createSerialQueue();
    // A storage failure of the log has nowhere to be logged; its entries stay in memory.
    const enqueueStorageTask = (task) => enqueue(task).catch(() => {});

    enqueueStorageTask(async () => {
        const entries = await preferences.readValue(STORAGE_KEY, entriesSchema);
        if (entries) store.setState({ entries });
    });

    function updateEntries(getNextEntries) {
        return enqueueStorageTask(() => {
            const entries = getNextEntries(store.getState().entries);
            store.setState({ entries });
            return preferences.writeValue(STORAGE_KEY, entries);
        });
    }

    function logMessage(level, source, text) {
        const message = redactSecrets(text).slice(0, MAX_MESSAGE_LENGTH);
        const entry = { loggedAt: Date.now(), level, source, message };
        return updateEntries((entries) => prependEntry(entries, entry));
    }

    return {
        ...store,
        logInfo: (source, message) => logMessage('info', source, message),
        /** @param {Error | string} error */
        logError: (source, error) => logMessage('error', source, String(error?.message ?? error)),
        clearEntries: () => updateEntries(() => []),
    };
}
