import AccountScreen from '../../features/hub/components/account/AccountScreen';
import HubGate from '../../features/hub/components/HubGate';

export default function AccountRoute() {
    return (
        <HubGate requiresSession>
            <AccountScreen />
        </HubGate>
    );
}
