import { createStore } from 'zustand';

import { configSchema, createDefaultConfig } from '../utils/configSchema';
import { normalizeConfig, removeDashboard, upsertDashboard } from '../utils/configUpdates';
import { createSerialQueue } from '../utils/serialQueue';
import { parseStoredConfig, serializeStoredConfig } from '../utils/storedConfig';

export const CONFIG_STORAGE_KEY = 'duskpanel.config';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save that change. Free up some storage and try again.';

/**
 * A zustand store of `{ status, config }`, where `status` is loading, ready, unreadable or
 * newerVersion. A change enters the state only after it is stored. Each action resolves whether it
 * was, and reports a failure to the user.
 */
export function createConfigStore({ storage, toasts, debugLog }) {
    const store = createStore(() => ({ status: 'loading', config: null }));
    const enqueue = createSerialQueue();

    async function loadConfig() {
        try {
            const storedText = await storage.getItem(CONFIG_STORAGE_KEY);
            store.setState(
                storedText === null
                    ? { status: 'ready', config: createDefaultConfig() }
                    : parseStoredConfig(storedText),
            );
        } catch (error) {
            debugLog.logError('Storage', error);
            store.setState({ status: 'unreadable' });
        }
    }

    function updateConfig(getNextConfig) {
        return enqueue(async () => {
            try {
                const nextConfig = await getNextConfig(store.getState().config);
                const config = normalizeConfig(configSchema.parse(nextConfig));
                await storage.setItem(CONFIG_STORAGE_KEY, serializeStoredConfig(config));
                store.setState({ status: 'ready', config });
                return true;
            } catch (error) {
                debugLog.logError('Storage', error);
                toasts.showToast(WRITE_FAILURE_MESSAGE, 'error');
                return false;
            }
        });
    }

    function updateSection(section, fields) {
        return updateConfig((config) => ({
            ...config,
            [section]: { ...config[section], ...fields },
        }));
    }

    async function archiveStoredValue() {
        const storedText = await storage.getItem(CONFIG_STORAGE_KEY);
        if (storedText === null) return;
        await storage.setItem(`${CONFIG_STORAGE_KEY}.archive.${Date.now()}`, storedText);
    }

    return {
        ...store,
        loadConfig,
        updateConfig,
        updateSettings: (fields) => updateSection('settings', fields),
        updateCycle: (fields) => updateSection('cycle', fields),
        saveDashboard: (fields) => updateConfig((config) => upsertDashboard(config, fields)),
        deleteDashboard: (id) => updateConfig((config) => removeDashboard(config, id)),

        /** Replaces a value that this version cannot read, after copying it to another key. */
        resetConfig: () => updateConfig(() => archiveStoredValue().then(createDefaultConfig)),

        /** Calls `listener(dashboards, previousDashboards)` after each stored change. */
        onDashboardsChange: (listener) =>
            store.subscribe(({ config }, { config: previousConfig }) => {
                if (previousConfig) listener(config.dashboards, previousConfig.dashboards);
            }),
    };
}
