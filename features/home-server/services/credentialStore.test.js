import {
    createSignedInServices,
    launchCredentialStore,
} from '../../../test/helpers/homeServerCredentials';
import {
    buildHomeDashboard,
    HOME_SERVER_URL,
    issueCredential,
    readStoredCredentials,
} from '../../../test/helpers/homeServerFixtures';
import { mockHomeServerNetwork } from '../../../test/helpers/homeServerMock';

const MINUTE_MS = 60_000;

let homeServer;
let services;
let store;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const countRefreshes = () => homeServer.countRequests('/auth/token');
const getAccessToken = (options) => store.getAccessToken(HOME_SERVER_URL, options);

async function relaunchStore() {
    store?.stop();
    store = launchCredentialStore(services);
    await advanceTime();
}

beforeEach(async () => {
    jest.useFakeTimers();
    homeServer = mockHomeServerNetwork();
    services = await createSignedInServices(homeServer);
    await relaunchStore();
    homeServer.requests.length = 0;
});

afterEach(() => jest.useRealTimers());

describe('refresh schedule', () => {
    test('refreshes 5 minutes before expiry', async () => {
        await advanceTime(25 * MINUTE_MS - 1);
        expect(countRefreshes()).toBe(0);
        await advanceTime(1);
        expect(countRefreshes()).toBe(1);
    });

    test('stores the refreshed token in the keychain', async () => {
        await advanceTime(25 * MINUTE_MS);
        const { accessToken } = await getAccessToken();
        expect(readStoredCredentials(services)).toMatchObject([{ accessToken }]);
    });

    test('refreshes on foreground', async () => {
        services.appLifecycle.setIsForeground(true);
        await advanceTime();
        expect(countRefreshes()).toBe(1);
    });

    test('replaces the stored token at launch, regardless of expiresAt', async () => {
        const [storedCredential] = readStoredCredentials(services);
        await relaunchStore();
        expect((await getAccessToken()).accessToken).not.toBe(storedCredential.accessToken);
    });

    test('reports the remaining lifetime of a cached token', async () => {
        await advanceTime(10 * MINUTE_MS);
        await expect(getAccessToken()).resolves.toMatchObject({ expiresInSec: 1200 });
    });

    test('waits for half of a lifetime that is shorter than the margin', async () => {
        store.addCredential(issueCredential(homeServer, 60));
        await advanceTime(29_999);
        expect(countRefreshes()).toBe(0);
        await advanceTime(1);
        expect(countRefreshes()).toBe(1);
    });
});

describe('while the server is unavailable', () => {
    beforeEach(async () => {
        homeServer.setFailure('badGateway');
        await advanceTime(25 * MINUTE_MS);
    });

    test('retry delays double up to 5 minutes', async () => {
        const delaysSec = [];
        while (delaysSec.length < 8) {
            const startedAt = Date.now();
            await jest.advanceTimersToNextTimerAsync();
            delaysSec.push((Date.now() - startedAt) / 1000);
        }
        expect(delaysSec).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
        expect(countRefreshes()).toBe(9);
    });

    test('the return of the network retries at once', async () => {
        services.network.setIsConnected(true);
        await advanceTime();
        expect(countRefreshes()).toBe(2);
    });

    test('a token that is still valid is returned', async () => {
        await expect(getAccessToken()).resolves.toMatchObject({ expiresInSec: 300 });
    });

    test('an expired token is withheld', async () => {
        await advanceTime(5 * MINUTE_MS);
        await expect(getAccessToken()).rejects.toMatchObject({ code: 'unavailable' });
    });
});

describe('revocation', () => {
    test.each([
        ['deleted', (configStore) => configStore.deleteDashboard('kitchen')],
        ['replaced by an import', (configStore) => configStore.updateConfig(() => ({}))],
        [
            'moved to another origin',
            (configStore) => configStore.saveDashboard({ id: 'kitchen', url: 'http://nas.local/' }),
        ],
    ])('happens when the last dashboard is %s', async (description, changeConfig) => {
        await changeConfig(services.configStore);
        await advanceTime();
        expect(homeServer.getRefreshTokens()).toEqual([]);
        expect(readStoredCredentials(services)).toEqual([]);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('waits while another dashboard uses the credential', async () => {
        await services.configStore.saveDashboard(buildHomeDashboard({ id: 'hallway' }));
        await services.configStore.deleteDashboard('kitchen');
        await advanceTime();
        expect(homeServer.getRefreshTokens()).toHaveLength(1);
    });

    test('deletes the credential of an unreachable server', async () => {
        homeServer.setFailure('closed');
        await store.signOut(HOME_SERVER_URL);
        expect(readStoredCredentials(services)).toEqual([]);
    });

    test('is not undone by a refresh in flight', async () => {
        services.appLifecycle.setIsForeground(true);
        await store.signOut(HOME_SERVER_URL);
        await advanceTime();
        expect(readStoredCredentials(services)).toEqual([]);
    });
});

describe('keychain failures', () => {
    test('a failed read is repeated by the next token request', async () => {
        jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
        await relaunchStore();
        expect(store.getState()).toEqual({});
        await expect(getAccessToken()).resolves.toMatchObject({ expiresInSec: 1800 });
    });

    test('a failed write leaves the refreshed token usable', async () => {
        jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('full'));
        await advanceTime(25 * MINUTE_MS);
        await expect(getAccessToken()).resolves.toMatchObject({ expiresInSec: 1800 });
    });
});
