import { createSignal } from './createSignal';

const CALL_DURATION_MS = 300;
const PRODUCT = { displayPrice: '$1.99', periodUnit: 'month', periodCount: 1 };

/** An app store that keeps `pro` in memory. */
export function createFakeBilling({ pro = false, expiresAt = null, initialFailure = null } = {}) {
    const entitlement = createSignal({ pro, expiresAt });
    let failure = initialFailure;

    async function simulateCall() {
        await new Promise((resolve) => {
            if (failure !== 'unresponsive') setTimeout(resolve, CALL_DURATION_MS);
        });
        if (failure === 'offline') throwFailure();
    }

    function throwFailure() {
        throw Object.assign(new Error(`Fake billing failure: ${failure}`), { code: failure });
    }

    async function simulateUserCall() {
        await simulateCall();
        if (failure === 'cancelled' || failure === 'refused') throwFailure();
    }

    return {
        async getProduct() {
            await simulateCall();
            return PRODUCT;
        },
        async getEntitlement() {
            await simulateCall();
            return entitlement.getValue();
        },
        async purchase() {
            await simulateUserCall();
            if (failure === 'pending') throwFailure();
            entitlement.setValue({ pro: true, expiresAt: null });
            return entitlement.getValue();
        },
        async restore() {
            await simulateUserCall();
            return entitlement.getValue();
        },
        onChange: entitlement.onChange,

        getListenerCount: entitlement.getListenerCount,
        setPro: (nextPro, nextExpiresAt = null) =>
            entitlement.setValue({ pro: nextPro, expiresAt: nextExpiresAt }),
        /** @param {'cancelled' | 'offline' | 'refused' | 'pending' | 'unresponsive' | null} code */
        setFailure(code) {
            failure = code;
        },
    };
}
