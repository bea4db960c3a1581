import HubGate from '../../features/hub/components/HubGate';
import PairingCodeScreen from '../../features/hub/components/panels/PairingCodeScreen';

export default function PairingCodeRoute() {
    return (
        <HubGate requiresSession>
            <PairingCodeScreen />
        </HubGate>
    );
}
