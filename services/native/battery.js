import {
    addBatteryLevelListener,
    addBatteryStateListener,
    BatteryState,
    getPowerStateAsync,
} from 'expo-battery';

async function getPowerState() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
        level: batteryLevel < 0 ? null : batteryLevel,
        isCharging:
            batteryState === BatteryState.UNKNOWN ? null : batteryState !== BatteryState.UNPLUGGED,
    };
}

/**
 * @typedef {object} PowerState A field is null when the device does not report it.
 * @property {number | null} level From 0 to 1.
 * @property {boolean | null} isCharging True on external power, also at a charge limit.
 */

export const battery = {
    /** @type {() => Promise<PowerState>} */
    getPowerState,

    /**
     * Android sends a level event only when the level crosses its low-battery threshold.
     *
     * @param {(powerState: PowerState) => void} listener
     */
    onChange(listener) {
        const reportPowerState = () => getPowerState().then(listener);
        const subscriptions = [
            addBatteryLevelListener(reportPowerState),
            addBatteryStateListener(reportPowerState),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
