import appConfig from '../../app.json';
import { emitExpoEvent, expoModules, getObservedEventNames } from '../../test/native/nativeModules';
import { billing } from './billing';

const store = expoModules.ExpoStoreBilling;

const createNativeError = (code) => Object.assign(new Error('native message'), { code });

async function collectChanges() {
    const entitlements = [];
    const unsubscribe = billing.onChange((entitlement) => entitlements.push(entitlement));
    await emitExpoEvent('onPurchasesChange');
    unsubscribe();
    return entitlements;
}

test.each([
    ['P7D', 'day', 7],
    ['P1W', 'week', 1],
    ['P3M', 'month', 3],
    ['P1Y', 'year', 1],
])('getProduct parses the period %s', async (isoPeriod, periodUnit, periodCount) => {
    store.getProductAsync.mockResolvedValueOnce({ displayPrice: '¥300', isoPeriod });
    expect(await billing.getProduct()).toEqual({ displayPrice: '¥300', periodUnit, periodCount });
});

test('passes the subscription options from app.json', async () => {
    await billing.purchase();
    expect(store.purchaseAsync).toHaveBeenLastCalledWith(appConfig.expo.extra.subscription);
});

test.each(['getEntitlement', 'purchase', 'restore'])(
    '%s resolves the entitlement from the store',
    async (methodName) => {
        const entitlement = { pro: true, expiresAt: 1_800_000_000_000 };
        store[`${methodName}Async`].mockResolvedValueOnce(entitlement);
        expect(await billing[methodName]()).toEqual(entitlement);
    },
);

test('maps a missing expiresAt to null', async () => {
    store.getEntitlementAsync.mockResolvedValueOnce({ pro: true });
    expect(await billing.getEntitlement()).toEqual({ pro: true, expiresAt: null });
});

test('getEntitlement rejects when the store is unreachable', async () => {
    store.getEntitlementAsync.mockRejectedValueOnce(createNativeError('ERR_STORE_UNREACHABLE'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'offline' });
});

test.each([
    ['ERR_PURCHASE_CANCELLED', 'cancelled'],
    ['ERR_PURCHASE_PENDING', 'pending'],
    ['ERR_STORE_REFUSED', 'refused'],
    ['ERR_UNEXPECTED', 'refused'],
])('purchase maps %s to %s', async (nativeCode, code) => {
    store.purchaseAsync.mockRejectedValueOnce(createNativeError(nativeCode));
    await expect(billing.purchase()).rejects.toMatchObject({ code, message: 'native message' });
});

test('onChange reports the entitlement after a store update', async () => {
    store.getEntitlementAsync.mockResolvedValueOnce({ pro: true });
    expect(await collectChanges()).toEqual([{ pro: true, expiresAt: null }]);
});

test('onChange reports nothing when the entitlement cannot be read', async () => {
    store.getEntitlementAsync.mockRejectedValueOnce(createNativeError('ERR_STORE_UNREACHABLE'));
    expect(await collectChanges()).toEqual([]);
});

test('removes the native listener on unsubscribe', () => {
    billing.onChange(jest.fn())();
    expect(getObservedEventNames()).toEqual([]);
});
