import PasswordResetScreen from '../../features/hub/components/account/PasswordResetScreen';
import HubGate from '../../features/hub/components/HubGate';

export default function PasswordResetRoute() {
    return (
        <HubGate>
            <PasswordResetScreen />
        </HubGate>
    );
}
