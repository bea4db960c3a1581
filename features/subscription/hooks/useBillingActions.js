import { use, useState } from 'react';

import useInactivityExemption from '../../../hooks/useInactivityExemption';
import useServices from '../../../hooks/useServices';
import { EntitlementContext } from '../components/SubscriptionProvider';
import { LOG_SOURCE } from '../services/entitlementStore';
import { APP_STORE } from '../utils/appStore';

const TOASTS_BY_ERROR_CODE = {
    cancelled: { tone: 'accent', message: 'Cancelled. You haven’t been charged.' },
    offline: {
        tone: 'warning',
        message: `Can’t reach ${APP_STORE.name}. Check your internet connection and try again.`,
    },
    refused: {
        tone: 'error',
        message: `That didn’t go through. Check your account in ${APP_STORE.name} and try again.`,
    },
};

/**
 * Purchases or restores the subscription, and reports the outcome in a toast. `status` is idle,
 * purchasing, restoring, succeeded or pending (a purchase that awaits approval or payment).
 */
export default function useBillingActions() {
    const { billing, debugLog, toasts } = useServices();
    const entitlementStore = use(EntitlementContext);
    const [status, setStatus] = useState('idle');
    const isBusy = status === 'purchasing' || status === 'restoring';
    // Touches on the store's payment sheet do not reach the app.
    useInactivityExemption(isBusy);

    function handleResult(entitlement) {
        entitlementStore.applyUpdate(entitlement);
        if (entitlement.pro) {
            toasts.showToast('Duskpanel Pro is unlocked.');
        } else {
            toasts.showToast(
                `No subscription found. Check which account is signed in to ${APP_STORE.name}.`,
                'warning',
            );
        }
        setStatus(entitlement.pro ? 'succeeded' : 'idle');
    }

    function handleError(error) {
        if (error.code === 'pending') {
            setStatus('pending');
            return;
        }
        if (error.code !== 'cancelled') debugLog.logError(LOG_SOURCE, error);
        const { message, tone } = TOASTS_BY_ERROR_CODE[error.code] ?? TOASTS_BY_ERROR_CODE.refused;
        toasts.showToast(message, tone);
        setStatus('idle');
    }

    function purchasePro() {
        setStatus('purchasing');
        billing.purchase().then(handleResult, handleError);
    }

    function restorePurchases() {
        setStatus('restoring');
        billing.restore().then(handleResult, handleError);
    }

    return { status, purchasePro, restorePurchases };
}
