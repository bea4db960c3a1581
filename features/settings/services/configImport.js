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
    const createdRefs = [];
    let isApplied = false;
    try {
        let nextConfig = config;
        for (const { dashboardId, url, basicAuth } of addressLogins) {
            const basicLoginRef = await basicLogins.createLogin(url, basicAuth);
            createdRefs.push(basicLoginRef);
            nextConfig = upsertDashboard(nextConfig, { id: dashboardId, basicLoginRef });
        }
        isApplied = await configStore.updateConfig(() => nextConfig);
    } catch (error) {
        debugLog.logError('Import', error);
        toasts.showToast('Couldn’t save a login to the keychain. Nothing was changed.', 'error');
    }
    if (!isApplied) await Promise.all(createdRefs.map(basicLogins.removeLogin));
    return isApplied;
}
