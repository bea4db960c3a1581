import PairDeviceScreen from '../../features/hub/components/device/PairDeviceScreen';
import HubGate from '../../features/hub/components/HubGate';

export default function PairDeviceRoute() {
    return (
        <HubGate>
            <PairDeviceScreen />
        </HubGate>
    );
}
