import { getUrlOrigin } from '../../../utils/httpUrl';

/**
 * Encodes the origin `serverUrl` in the characters that a keychain key allows. Dashboards of one
 * server thereby share a reference, also after an import on another device.
 */
export function getCredentialRef(serverUrl) {
    return serverUrl.replace(/[^a-z\d.-]/g, (symbol) => `_${symbol.charCodeAt(0).toString(16)}`);
}

/** Returns the dashboard's origin when its `credentialRef` is that origin's, and otherwise null. */
export function getLinkedServerUrl({ url, credentialRef }) {
    const serverUrl = getUrlOrigin(url);
    return credentialRef === getCredentialRef(serverUrl) ? serverUrl : null;
}

export function getLinkedServerUrls(dashboards) {
    return [...new Set(dashboards.map(getLinkedServerUrl).filter(Boolean))];
}

/**
 * Links the dashboard `dashboardId` to the credential of `serverUrl`, along with every dashboard of
 * the same origin that has a `credentialRef`. If that origin redirected to `serverUrl`, they move.
 */
export function linkDashboards(config, dashboardId, serverUrl) {
    const origin = getUrlOrigin(config.dashboards.find(({ id }) => id === dashboardId).url);
    const dashboards = config.dashboards.map((dashboard) => {
        const usesSignIn = dashboard.id === dashboardId || Boolean(dashboard.credentialRef);
        if (!usesSignIn || getUrlOrigin(dashboard.url) !== origin) return dashboard;
        return {
            ...dashboard,
            url: serverUrl + dashboard.url.slice(origin.length),
            credentialRef: getCredentialRef(serverUrl),
        };
    });
    return { ...config, dashboards };
}
