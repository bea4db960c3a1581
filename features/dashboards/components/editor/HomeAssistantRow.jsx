import Row from '../../../../components/Row';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useNeedsSignIn from '../../../home-server/hooks/useNeedsSignIn';

/** Opens the Home Assistant sign-in, which works on the saved address and not the typed one. */
export default function HomeAssistantRow({ savedDashboard, hasOriginChanged }) {
    const { openSignIn } = useAppNavigation();
    const needsSignIn = useNeedsSignIn(savedDashboard);
    const isAddressSaved = Boolean(savedDashboard) && !hasOriginChanged;

    function describeSignIn() {
        if (!isAddressSaved) return { subtitle: 'Save this address first', trailing: null };
        if (needsSignIn) return { subtitle: 'Signed out. Sign in again.', tone: 'warning' };
        if (savedDashboard.credentialRef) return { subtitle: 'Signed in', tone: 'active' };
        return { subtitle: 'Sign in once and stay signed in' };
    }

    return (
        <Row
            icon="log-in"
            title="Home Assistant sign-in"
            {...describeSignIn()}
            disabled={!isAddressSaved}
            onPress={() => openSignIn(savedDashboard.id)}
        />
    );
}
