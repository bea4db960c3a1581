import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** A local network without internet access counts as connected. */
export const network = {
    getIsConnected: async () => (await getNetworkStateAsync()).isConnected,

    /** @param {(isConnected: boolean) => void} listener */
    onChange(listener) {
        let wasConnected = null;
        const subscription = addNetworkStateListener(({ isConnected }) => {
            // Android repeats the state whenever a capability, such as bandwidth, changes.
            if (isConnected === wasConnected) return;
            wasConnected = isConnected;
            listener(isConnected);
        });
        return () => subscription.remove();
    },
};
