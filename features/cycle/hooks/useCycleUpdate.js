import useServices from '../../../hooks/useServices';
import useProGate from '../../subscription/hooks/useProGate';

/**
 * Returns `updateCycle(getNextCycle)`, which opens Upgrade on the free tier. `getNextCycle` receives
 * the stored cycle when its write starts, so presses in quick succession all count.
 */
export default function useCycleUpdate() {
    const { configStore } = useServices();
    const { requirePro } = useProGate();
    return requirePro((getNextCycle) =>
        configStore.updateConfig((config) => ({ ...config, cycle: getNextCycle(config.cycle) })),
    );
}
