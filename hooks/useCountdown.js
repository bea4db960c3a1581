import { useCallback, useSyncExternalStore } from 'react';

/** Returns the whole seconds left until `deadline` (epoch ms), and renders on each one. */
export default function useCountdown(deadline) {
    const subscribeToTicks = useCallback(
        (onTick) => {
            const interval = setInterval(() => {
                if (Date.now() >= deadline) clearInterval(interval);
                onTick();
            }, 1000);
            return () => clearInterval(interval);
        },
        [deadline],
    );
    const getRemainingSec = () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
    return useSyncExternalStore(subscribeToTicks, getRemainingSec);
}
