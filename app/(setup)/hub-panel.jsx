import HubGate from '../../features/hub/components/HubGate';
import PanelScreen from '../../features/hub/components/panels/PanelScreen';

export default function PanelRoute() {
    return (
        <HubGate requiresSession>
            <PanelScreen />
        </HubGate>
    );
}
