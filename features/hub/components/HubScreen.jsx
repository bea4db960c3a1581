import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import useHub from '../hooks/useHub';
import useHubState from '../hooks/useHubState';
import HubIntroduction from './device/HubIntroduction';
import PairedDevice from './device/PairedDevice';
import SessionEndedBanner from './device/SessionEndedBanner';
import UnpairedDevice from './device/UnpairedDevice';
import PanelsScreen from './panels/PanelsScreen';

function SignedOutContent() {
    const { hubStore } = useHub();
    const status = useHubState((state) => state.status);
    const hasHubUrl = useHubState((state) => Boolean(state.hubUrl));
    const isPaired = useHubState((state) => Boolean(state.pairing?.token));

    if (status === 'loading') return <StatusMessage isLoading title="Loading…" />;
    if (status === 'unreadable') {
        return (
            <StatusMessage
                icon="lock"
                tone="warning"
                title="Couldn’t open the keychain"
                message="Your hub’s details are kept in this device’s keychain. Unlock the device and try again."
            >
                <Button label="Try again" icon="rotate-cw" onPress={hubStore.loadCredentials} />
            </StatusMessage>
        );
    }
    if (!hasHubUrl) return <HubIntroduction />;
    return isPaired ? <PairedDevice /> : <UnpairedDevice />;
}

/** The Hub tab: the owner's panels when signed in, and otherwise this device's own link to a hub. */
export default function HubScreen() {
    const isSignedIn = useHubState((state) => Boolean(state.session?.token));
    if (isSignedIn) return <PanelsScreen />;
    return (
        <Screen kind="tab" title="Hub">
            <SessionEndedBanner />
            <SignedOutContent />
        </Screen>
    );
}
