import HubGate from '../../features/hub/components/HubGate';
import ReturnToHub from '../../features/hub/components/ReturnToHub';

export default function SignInRoute() {
    return (
        <HubGate requiresSession>
            <ReturnToHub />
        </HubGate>
    );
}
