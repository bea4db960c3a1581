import { createSignal } from '../../../dev/createSignal';
import { createFakeAppLifecycle, createFakeStorage } from '../../../dev/device.fake';
import { createJsonStorage } from '../../../services/jsonStorage';
import { createEntitlementStore } from './entitlementStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const NOW_MS = Date.UTC(2027, 0, 1);
const FREE = { pro: false, expiresAt: null };
const PRO = { pro: true, expiresAt: null };

const buildPro = (remainingMs) => ({ pro: true, expiresAt: NOW_MS + remainingMs });
const rejectOffline = () => Promise.reject(new Error('Store unreachable'));
const createPendingPromise = () => new Promise(() => {});
const resolveAfter = (delayMs, result) =>
    new Promise((resolve) => setTimeout(resolve, delayMs, result));

async function startStore({ cached, getEntitlement, storage = createFakeStorage() }) {
    const updates = createSignal(null);
    const services = {
        appLifecycle: createFakeAppLifecycle(),
        billing: { getEntitlement: jest.fn(getEntitlement), onChange: updates.onChange },
        debugLog: { logError: jest.fn() },
        preferences: createJsonStorage(storage, async () => 'test'),
    };
    if (cached) await services.preferences.writeValue('entitlement', { checkedAt: 0, ...cached });

    const store = createEntitlementStore(services);
    await store.loadCache();
    const stopMonitoring = store.startMonitoring();
    await jest.advanceTimersByTimeAsync(0);
    const getIsPro = () => store.getState().isPro;
    return { ...services, storage, stopMonitoring, getIsPro, emitUpdate: updates.setValue };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('cache', () => {
    test('stores the result of a check with its time', async () => {
        const { storage } = await startStore({ getEntitlement: async () => buildPro(DAY_MS) });
        const cached = JSON.parse(storage.items.get('test.entitlement'));
        expect(cached).toEqual({ pro: true, checkedAt: NOW_MS, expiresAt: NOW_MS + DAY_MS });
    });

    test.each([
        ['no value', undefined, false],
        ['a malformed value', { pro: 'yes' }, false],
        ['an unexpired subscription', buildPro(1), true],
        ['an expired subscription', buildPro(0), false],
        ['a subscription without an expiry', PRO, true],
    ])('decides the tier at launch from %s', async (_, cached, expectedIsPro) => {
        const { getIsPro } = await startStore({ cached, getEntitlement: createPendingPromise });
        expect(getIsPro()).toBe(expectedIsPro);
    });

    test('keeps Pro through weeks offline, until expiresAt', async () => {
        const cached = buildPro(21 * DAY_MS + HOUR_MS);
        const { getIsPro } = await startStore({ cached, getEntitlement: rejectOffline });
        await jest.advanceTimersByTimeAsync(21 * DAY_MS + HOUR_MS - 1);
        expect(getIsPro()).toBe(true);
        await jest.advanceTimersByTimeAsync(1);
        expect(getIsPro()).toBe(false);
    });

    test('keeps Pro without an expiry for as long as the store is unreachable', async () => {
        const { getIsPro } = await startStore({ cached: PRO, getEntitlement: rejectOffline });
        await jest.advanceTimersByTimeAsync(365 * DAY_MS);
        expect(getIsPro()).toBe(true);
    });

    test('takes over from an unresponsive check after 5 s', async () => {
        const cached = buildPro(HOUR_MS);
        const { getIsPro } = await startStore({ cached, getEntitlement: createPendingPromise });
        await jest.advanceTimersByTimeAsync(HOUR_MS + 4999);
        expect(getIsPro()).toBe(true);
        await jest.advanceTimersByTimeAsync(1);
        expect(getIsPro()).toBe(false);
    });

    test('is not required for a live result to apply', async () => {
        const rejectAccess = () => Promise.reject(new Error('Storage failure'));
        const storage = { getItem: rejectAccess, setItem: rejectAccess };
        const { getIsPro } = await startStore({ storage, getEntitlement: async () => PRO });
        expect(getIsPro()).toBe(true);
    });
});

describe('live results', () => {
    test('a lapse overrides an unexpired cache', async () => {
        const cached = buildPro(DAY_MS);
        const { getIsPro } = await startStore({ cached, getEntitlement: async () => FREE });
        expect(getIsPro()).toBe(false);
    });

    test('pro overrides a past expiresAt', async () => {
        const { getIsPro } = await startStore({ getEntitlement: async () => buildPro(-DAY_MS) });
        await jest.advanceTimersByTimeAsync(10 * MINUTE_MS + 10_000);
        expect(getIsPro()).toBe(true);
    });

    test('a result after the timeout applies when it is still the latest', async () => {
        const { getIsPro } = await startStore({ getEntitlement: () => resolveAfter(8000, PRO) });
        await jest.advanceTimersByTimeAsync(8000);
        expect(getIsPro()).toBe(true);
    });

    test('a stale check does not overwrite an update', async () => {
        const app = await startStore({ getEntitlement: () => resolveAfter(2000, FREE) });
        app.emitUpdate(PRO);
        await jest.advanceTimersByTimeAsync(2000);
        expect(app.getIsPro()).toBe(true);
    });

    test('a stale check does not overwrite a later check', async () => {
        const app = await startStore({ getEntitlement: () => resolveAfter(2000, PRO) });
        app.billing.getEntitlement.mockResolvedValue(FREE);
        app.appLifecycle.setIsForeground(true);
        await jest.advanceTimersByTimeAsync(2000);
        expect(app.getIsPro()).toBe(false);
    });

    test('the timeout of a stale check does not end a grace period', async () => {
        const app = await startStore({ getEntitlement: createPendingPromise });
        app.emitUpdate(buildPro(-DAY_MS));
        await jest.advanceTimersByTimeAsync(5000);
        expect(app.getIsPro()).toBe(true);
    });
});

describe('schedule', () => {
    test.each([
        ['a day on the free tier', FREE, DAY_MS],
        ['a day without an expiry', PRO, DAY_MS],
        ['a day when expiresAt is further off', buildPro(30 * DAY_MS), DAY_MS],
        ['the time until expiresAt', buildPro(HOUR_MS), HOUR_MS],
        ['a minute once expiresAt has passed', buildPro(-HOUR_MS), MINUTE_MS],
    ])('checks again after %s', async (_, result, expectedDelayMs) => {
        const { billing } = await startStore({ getEntitlement: async () => result });
        await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
        expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
        await jest.advanceTimersByTimeAsync(1);
        expect(billing.getEntitlement).toHaveBeenCalledTimes(2);
    });

    test('checks on entering the foreground, not on leaving it', async () => {
        const { appLifecycle, billing } = await startStore({ getEntitlement: async () => FREE });
        appLifecycle.setIsForeground(false);
        expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
        appLifecycle.setIsForeground(true);
        expect(billing.getEntitlement).toHaveBeenCalledTimes(2);
    });

    test('finds a renewal within a minute of the store becoming reachable', async () => {
        const app = await startStore({ cached: buildPro(-DAY_MS), getEntitlement: rejectOffline });
        app.billing.getEntitlement.mockResolvedValue(buildPro(DAY_MS));
        await jest.advanceTimersByTimeAsync(MINUTE_MS);
        expect(app.getIsPro()).toBe(true);
    });

    test('logs consecutive failures once', async () => {
        const { debugLog } = await startStore({ getEntitlement: rejectOffline });
        await jest.advanceTimersByTimeAsync(7 * DAY_MS);
        expect(debugLog.logError).toHaveBeenCalledTimes(1);
    });

    test('leaves no timer when monitoring stops during a check', async () => {
        const app = await startStore({ getEntitlement: () => resolveAfter(300, PRO) });
        app.stopMonitoring();
        await jest.advanceTimersByTimeAsync(300);
        expect(jest.getTimerCount()).toBe(0);
    });
});
