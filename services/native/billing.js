import Constants from 'expo-constants';

import StoreBilling from '../../modules/expo-store-billing';

const FAILURE_BY_NATIVE_CODE = {
    ERR_PURCHASE_CANCELLED: 'cancelled',
    ERR_PURCHASE_PENDING: 'pending',
    ERR_STORE_UNREACHABLE: 'offline',
};

const PERIOD_UNIT_BY_DESIGNATOR = { D: 'day', W: 'week', M: 'month', Y: 'year' };

async function callStore(methodName) {
    try {
        return await StoreBilling[methodName](Constants.expoConfig.extra.subscription);
    } catch (error) {
        const code = FAILURE_BY_NATIVE_CODE[error.code] ?? 'refused';
        throw Object.assign(new Error(error.message, { cause: error }), { code });
    }
}

async function requestEntitlement(methodName) {
    const { pro, expiresAt = null } = await callStore(methodName);
    return { pro, expiresAt };
}

/**
 * @typedef {object} Entitlement
 * @property {boolean} pro
 * @property {number | null} expiresAt Epoch milliseconds. Google Play reports none.
 */

/**
 * The App Store or Google Play. A rejection's `code` is cancelled, offline, refused or pending. An
 * unreachable store rejects and never resolves `pro: false`.
 */
export const billing = {
    /** @returns {Promise<{ displayPrice: string, periodUnit: string, periodCount: number }>} */
    async getProduct() {
        const { displayPrice, isoPeriod } = await callStore('getProductAsync');
        const [, count, designator] = /^P(\d+)([DWMY])$/.exec(isoPeriod);
        return {
            displayPrice,
            periodUnit: PERIOD_UNIT_BY_DESIGNATOR[designator],
            periodCount: Number(count),
        };
    },

    /** @returns {Promise<Entitlement>} */
    getEntitlement: () => requestEntitlement('getEntitlementAsync'),

    /** @returns {Promise<Entitlement>} A pending purchase rejects, and completes in `onChange`. */
    purchase: () => requestEntitlement('purchaseAsync'),

    /** @returns {Promise<Entitlement>} */
    restore: () => requestEntitlement('restoreAsync'),

    /** @param {(entitlement: Entitlement) => void} listener */
    onChange(listener) {
        const subscription = StoreBilling.addListener('onPurchasesChange', () =>
            // After a failed read, the next scheduled `getEntitlement` finds the change.
            billing.getEntitlement().then(listener, () => {}),
        );
        return () => subscription.remove();
    },
};
