import RestoreScreen from '../../features/hub/components/backups/RestoreScreen';
import HubGate from '../../features/hub/components/HubGate';

export default function RestoreRoute() {
    return (
        <HubGate requiresSession>
            <RestoreScreen />
        </HubGate>
    );
}
