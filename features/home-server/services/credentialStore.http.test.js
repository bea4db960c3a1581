import {
    createSignedInServices,
    launchCredentialStore,
} from '../../../test/helpers/homeServerCredentials';
import { readStoredCredentials } from '../../../test/helpers/homeServerFixtures';
import { startHomeServer } from '../../../test/home-server/startHomeServer';
import { REQUEST_TIMEOUT_MS } from './authApi';

const DAY_MS = 86_400_000;

let homeServer;
let services;
let store;

beforeEach(async () => {
    jest.useFakeTimers();
    homeServer = await startHomeServer();
    services = await createSignedInServices(homeServer);
    store = launchCredentialStore(services);
});

afterEach(async () => {
    store.stop();
    await homeServer.stop();
    jest.useRealTimers();
});

const getAccessToken = (options) => store.getAccessToken(homeServer.url, options);
const getStatus = () => store.getState()[homeServer.url];

describe.each([
    ['400 with a JSON error', () => homeServer.revokeAllTokens()],
    ['403 with a JSON error', () => homeServer.setFailure('inactiveUser')],
])('a refresh that returns %s', (description, arrangeRefusal) => {
    beforeEach(async () => {
        arrangeRefusal();
        await expect(getAccessToken()).rejects.toMatchObject({ code: 'refused' });
        await jest.advanceTimersByTimeAsync(0);
    });

    test('marks the credential invalid', () => {
        expect(getStatus()).toBe('signedOut');
        expect(readStoredCredentials(services)).toMatchObject([{ isInvalid: true }]);
    });

    test('is not repeated by a timer, a page, the network or the foreground', async () => {
        await jest.advanceTimersByTimeAsync(DAY_MS);
        services.network.setIsConnected(true);
        services.appLifecycle.setIsForeground(true);
        await expect(getAccessToken({ isRefreshForced: true })).rejects.toThrow('signedOut');
        expect(homeServer.requests).toHaveLength(1);
    });

    test('is not repeated after a relaunch', async () => {
        store.stop();
        store = launchCredentialStore(services);
        await expect(getAccessToken()).rejects.toThrow('signedOut');
        expect(homeServer.requests).toHaveLength(1);
    });

    test('is not followed by a revocation of the same token', async () => {
        await store.signOut(homeServer.url);
        expect(homeServer.requests).toHaveLength(1);
    });
});

async function expectCredentialToRecover() {
    expect(getStatus()).toBe('signedIn');
    homeServer.setFailure(null);
    await expect(getAccessToken()).resolves.toMatchObject({ expiresInSec: 1800 });
}

test.each([
    ['403 in plain text', 'banned', 'banned'],
    ['400 in plain text', 'proxyMisconfigured', 'proxyMisconfigured'],
    ['403 in HTML', 'gatewayForbidden', 'unavailable'],
    ['404', 'notFound', 'unavailable'],
    ['502', 'badGateway', 'unavailable'],
    ['200 in HTML', 'htmlPage', 'unavailable'],
    ['a closed connection', 'closed', 'unreachable'],
])('a refresh that ends with %s keeps the credential', async (description, failure, code) => {
    homeServer.setFailure(failure);
    await expect(getAccessToken()).rejects.toMatchObject({ code });
    await expectCredentialToRecover();
});

test('a refresh that times out keeps the credential', async () => {
    homeServer.setFailure('slow');
    await Promise.all([
        expect(getAccessToken()).rejects.toMatchObject({ code: 'unreachable' }),
        jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
    ]);
    await expectCredentialToRecover();
});

test('concurrent token requests share one refresh', async () => {
    await Promise.all(Array.from({ length: 5 }, () => getAccessToken({ isRefreshForced: true })));
    expect(homeServer.countRequests('/auth/token')).toBe(1);
});

test('signOut revokes the refresh token on the server', async () => {
    await store.signOut(homeServer.url);
    expect(homeServer.getRefreshTokens()).toEqual([]);
});
