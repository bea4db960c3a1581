import { createStore } from 'zustand';

import { cachedEntitlementSchema, getNextCheckDelay, isCachedProValid } from '../utils/entitlement';

const CHECK_TIMEOUT_MS = 5000;
export const LOG_SOURCE = 'Subscription';
const CACHE_KEY = 'entitlement';

/**
 * A zustand store of `{ isCacheLoaded, isPro }`. The latest result from `billing` decides the tier,
 * and its cached copy does while `billing` is slow or unreachable.
 */
export function createEntitlementStore({ appLifecycle, billing, debugLog, preferences }) {
    const store = createStore(() => ({ isCacheLoaded: false, isPro: false }));
    const logError = (error) => debugLog.logError(LOG_SOURCE, error);

    let entitlement = { pro: false, checkedAt: 0, expiresAt: null };
    let isMonitoring = false;
    let hasLoggedFailure = false;
    let nextCheckTimeout = null;
    // Results arrive out of order. A check is numbered when it starts, an update when it arrives.
    let lastSequenceNumber = 0;
    let appliedSequenceNumber = 0;

    function scheduleNextCheck() {
        clearTimeout(nextCheckTimeout);
        if (!isMonitoring) return;
        nextCheckTimeout = setTimeout(checkEntitlement, getNextCheckDelay(entitlement, Date.now()));
    }

    function applyResult({ pro, expiresAt }, sequenceNumber) {
        if (sequenceNumber < appliedSequenceNumber) return;
        appliedSequenceNumber = sequenceNumber;
        hasLoggedFailure = false;
        entitlement = { pro, checkedAt: Date.now(), expiresAt };
        preferences.writeValue(CACHE_KEY, entitlement).catch(logError);
        // During a billing grace period `pro` is true although `expiresAt` has passed.
        store.setState({ isPro: pro });
        scheduleNextCheck();
    }

    function applyUpdate(result) {
        applyResult(result, ++lastSequenceNumber);
    }

    function applyCache(sequenceNumber) {
        if (sequenceNumber < appliedSequenceNumber) return;
        store.setState({ isPro: isCachedProValid(entitlement, Date.now()) });
        scheduleNextCheck();
    }

    async function checkEntitlement() {
        const sequenceNumber = ++lastSequenceNumber;
        const timeout = setTimeout(() => applyCache(sequenceNumber), CHECK_TIMEOUT_MS);
        try {
            applyResult(await billing.getEntitlement(), sequenceNumber);
        } catch (error) {
            // Without internet this fails for weeks, which would crowd out other log entries.
            if (!hasLoggedFailure) logError(error);
            hasLoggedFailure = true;
            applyCache(sequenceNumber);
        } finally {
            clearTimeout(timeout);
        }
    }

    async function loadCache() {
        try {
            const cached = await preferences.readValue(CACHE_KEY, cachedEntitlementSchema);
            entitlement = cached ?? entitlement;
        } catch (error) {
            logError(error);
        }
        store.setState({ isCacheLoaded: true, isPro: isCachedProValid(entitlement, Date.now()) });
    }

    /** Keeps the tier current. Call it after `loadCache`. Returns a function that stops it. */
    function startMonitoring() {
        isMonitoring = true;
        const unsubscribeFromBilling = billing.onChange(applyUpdate);
        const unsubscribeFromLifecycle = appLifecycle.onChange((isForeground) => {
            if (isForeground) checkEntitlement();
        });
        checkEntitlement();

        return () => {
            isMonitoring = false;
            clearTimeout(nextCheckTimeout);
            unsubscribeFromBilling();
            unsubscribeFromLifecycle();
        };
    }

    return { ...store, applyUpdate, loadCache, startMonitoring };
}
