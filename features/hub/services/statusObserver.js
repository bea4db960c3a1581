import { getEffectiveConfig } from '../../../utils/effectiveConfig';
import { getKioskStatus } from '../../kiosk/utils/kioskStatus';
import { LOG_SOURCE } from '../constants';
import { buildPanelStatus, trackPageErrors } from '../utils/panelStatus';

// Android emits a battery event for the charger and the low threshold, but not for each percent.
const BATTERY_POLL_INTERVAL_MS = 60_000;
// A page can load and fail again within this time, in a crash loop or without its WebSocket.
const PAGE_STABILITY_MS = 60_000;

/**
 * Calls `onChange(status)` when the reported status changes. An equal status is never repeated,
 * since its timing would reveal a change of a withheld field.
 */
export function observePanelStatus({ services, kioskStore, isPro, appVersion }, onChange) {
    const { battery, configStore, debugLog } = services;
    let powerState = { level: null, isCharging: null };
    let errorCodes = new Map();
    let unstableUntil = Date.now() + PAGE_STABILITY_MS;
    let status = readStatus();

    function readStatus() {
        const { config } = configStore.getState();
        const effectiveConfig = getEffectiveConfig(config, isPro);
        const kioskStatus = getKioskStatus(kioskStore.getState());
        if (errorCodes.size > 0) unstableUntil = Date.now() + PAGE_STABILITY_MS;
        errorCodes = trackPageErrors(errorCodes, kioskStatus.pages, effectiveConfig);
        return buildPanelStatus({
            config,
            effectiveConfig,
            kioskStatus,
            errorCodes,
            // The battery poll reads the status again, which reports the end of this period.
            isPageStable: Date.now() >= unstableUntil,
            powerState,
            appVersion,
        });
    }

    function updateStatus() {
        const nextStatus = readStatus();
        if (JSON.stringify(nextStatus) === JSON.stringify(status)) return;
        status = nextStatus;
        onChange(status);
    }

    function updatePowerState(nextPowerState) {
        powerState = nextPowerState;
        updateStatus();
    }

    function pollPowerState() {
        battery
            .getPowerState()
            .then(updatePowerState, (error) => debugLog.logError(LOG_SOURCE, error));
    }

    pollPowerState();
    const pollInterval = setInterval(pollPowerState, BATTERY_POLL_INTERVAL_MS);
    const subscriptions = [
        battery.onChange(updatePowerState),
        configStore.subscribe(updateStatus),
        kioskStore.subscribe(updateStatus),
    ];
    return {
        getStatus: () => status,
        stopObserving() {
            clearInterval(pollInterval);
            subscriptions.forEach((unsubscribe) => unsubscribe());
        },
    };
}
