import { WebSocket } from 'ws';

import { issueCredential } from '../../../test/helpers/homeServerFixtures';
import { startHomeServer } from '../../../test/home-server/startHomeServer';
import { fetchDashboardOptions } from './dashboardCatalog';

// Node 20 has no global WebSocket.
globalThis.WebSocket ??= WebSocket;

let homeServer;

beforeEach(async () => {
    homeServer = await startHomeServer();
});

afterEach(() => homeServer.stop());

const fetchOptions = () =>
    fetchDashboardOptions(homeServer.url, issueCredential(homeServer).accessToken);

test('lists the default dashboard, then every lovelace panel that has a config', async () => {
    const paths = (await fetchOptions()).map(({ path }) => path);
    expect(paths).toEqual(['/', '/wall-panel', '/solar-power', '/garden-beds']);
});

test('lists views by path or index, and none for a generated or unsaved dashboard', async () => {
    const viewPaths = (await fetchOptions()).flatMap(({ views }) => views.map(({ path }) => path));
    expect(viewPaths).toEqual(['/wall-panel/kitchen', '/wall-panel/1', '/wall-panel/bedroom']);
});

test('sends an invalid token once', async () => {
    await expect(fetchDashboardOptions(homeServer.url, 'invalid')).rejects.toThrow('unavailable');
    expect(homeServer.getFailedLoginCount()).toBe(1);
});

test('rejects when a proxy blocks the upgrade', async () => {
    homeServer.setFailure('webSocketBlocked');
    await expect(fetchOptions()).rejects.toThrow('unavailable');
});
