import { upsertDashboard } from '../../../utils/configUpdates';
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

/** Returns `dashboard` and the others of its origin that have a `credentialRef`. */
export function getDashboardsToLink(dashboards, dashboard) {
    return dashboards
        .filter(({ url }) => getUrlOrigin(url) === getUrlOrigin(dashboard.url))
        .filter(({ id, credentialRef }) => id === dashboard.id || credentialRef);
}

/**
 * Links the dashboards that a sign-in for `dashboard` covers to the credential of `serverUrl`. If
 * their origin redirected to `serverUrl`, their addresses move there too.
 */
export function linkDashboards(config, dashboard, serverUrl) {
    const linkedDashboards = getDashboardsToLink(config.dashboards, dashboard).map(
        ({ id, url }) => ({
            id,
            url: serverUrl + url.slice(getUrlOrigin(url).length),
            credentialRef: getCredentialRef(serverUrl),
        }),
    );
    return linkedDashboards.reduce(upsertDashboard, config);
}
