import { upsertDashboard } from '../../../utils/configUpdates';
import { getUrlOrigin } from '../../../utils/httpUrl';

/**
 * Points each imported dashboard that has a login at the one this device holds for it. Editing a
 * login gives it a new `basicLoginRef`, so an older file would otherwise discard the password.
 */
export function keepCurrentLogins(importedConfig, currentConfig) {
    const dashboards = importedConfig.dashboards.map((dashboard) => {
        const currentRef = currentConfig.dashboards.find(
            ({ id, url }) =>
                id === dashboard.id && getUrlOrigin(url) === getUrlOrigin(dashboard.url),
        )?.basicLoginRef;
        return dashboard.basicLoginRef && currentRef
            ? { ...dashboard, basicLoginRef: currentRef }
            : dashboard;
    });
    return { ...importedConfig, dashboards };
}

/**
 * Stores `addressLogins` in the keychain and replaces the configuration with `config`. Resolves
 * false, with neither changed and the user told, when a write fails.
 */
export async function applyImport({ config, addressLogins }, services) {
    const { basicLogins, configStore, debugLog, toasts } = services;

    function saveConfig(basicLoginRefs) {
        let nextConfig = config;
        for (const [index, { dashboardId: id }] of addressLogins.entries()) {
            nextConfig = upsertDashboard(nextConfig, { id, basicLoginRef: basicLoginRefs[index] });
        }
        return configStore.updateConfig(() => nextConfig);
    }

    try {
        return await basicLogins.saveWithLogins(addressLogins, saveConfig);
    } catch (error) {
        debugLog.logError('Import', error);
        toasts.showToast('Couldn’t save a login to the keychain. Nothing was changed.', 'error');
        return false;
    }
}
