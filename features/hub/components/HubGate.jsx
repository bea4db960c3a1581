import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import useHubState from '../hooks/useHubState';
import SignInScreen from './account/SignInScreen';
import ReturnToHub from './ReturnToHub';

/**
 * Guards a hub route, which a deep link can open in any state. With `requiresSession`, a signed-out
 * owner signs in here and then gets the screen that they asked for.
 */
export default function HubGate({ requiresSession = false, children }) {
    const isLoading = useHubState((state) => state.status === 'loading');
    const hasHubUrl = useHubState((state) => Boolean(state.hubUrl));
    const isSignedIn = useHubState((state) => Boolean(state.session?.token));

    if (isLoading) {
        return (
            <Screen title="Hub">
                <StatusMessage isLoading title="Loading…" />
            </Screen>
        );
    }
    if (!hasHubUrl) return <ReturnToHub />;
    return requiresSession && !isSignedIn ? <SignInScreen /> : children;
}
