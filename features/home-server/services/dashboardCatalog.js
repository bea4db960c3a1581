import { createConnection, createLongLivedTokenAuth } from 'home-assistant-js-websocket';

import {
    createDashboardOption,
    DEFAULT_DASHBOARD,
    getDashboardPanels,
} from '../utils/dashboardOptions';
import { HomeServerError } from '../utils/homeServerError';
import { REQUEST_TIMEOUT_MS } from './authApi';

async function fetchDashboardOption(connection, panel) {
    const message = { type: 'lovelace/config', url_path: panel.url_path };
    // A dashboard that was never saved answers config_not_found, and works all the same.
    const lovelaceConfig = await connection.sendMessagePromise(message).catch(() => ({}));
    return createDashboardOption(panel, lovelaceConfig);
}

/** Resolves the dashboards that the signed-in user may open, with the default one first. */
export async function fetchDashboardOptions(serverUrl, accessToken) {
    let connection = null;
    let timeout = null;
    try {
        // With this kind of auth the library makes no token request of its own.
        const auth = createLongLivedTokenAuth(serverUrl, accessToken);
        connection = await createConnection({ auth, connectTimeout: REQUEST_TIMEOUT_MS });
        timeout = setTimeout(() => connection.close(), REQUEST_TIMEOUT_MS);
        // Unlike lovelace/dashboards/list, get_panels leaves out what the user may not open.
        const panels = await connection.sendMessagePromise({ type: 'get_panels' });
        const options = await Promise.all(
            getDashboardPanels(panels).map((panel) => fetchDashboardOption(connection, panel)),
        );
        return [DEFAULT_DASHBOARD, ...options];
    } catch (error) {
        // The library rejects with numbers and plain objects.
        const reason = error.message ?? JSON.stringify(error);
        throw new HomeServerError('unavailable', `get_panels on ${serverUrl} failed: ${reason}`);
    } finally {
        clearTimeout(timeout);
        connection?.close();
    }
}
