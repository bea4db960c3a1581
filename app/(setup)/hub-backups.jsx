import BackupsScreen from '../../features/hub/components/backups/BackupsScreen';
import HubGate from '../../features/hub/components/HubGate';

export default function BackupsRoute() {
    return (
        <HubGate requiresSession>
            <BackupsScreen />
        </HubGate>
    );
}
