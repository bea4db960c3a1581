import { useRouter } from 'expo-router';

import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import IconButton from '../../../../components/IconButton';
import Screen from '../../../../components/Screen';
import StatusMessage from '../../../../components/StatusMessage';
import { sizes } from '../../../../constants/theme';
import useLayoutMetrics from '../../../../hooks/useLayoutMetrics';
import useHubHost from '../../hooks/useHubHost';
import usePanelsQuery from '../../hooks/usePanelsQuery';
import ReplacePanelRow from '../backups/ReplacePanelRow';
import DeviceSection from '../device/DeviceSection';
import QueryContent from '../QueryContent';
import ActivitySection from './ActivitySection';
import AlertBanners from './AlertBanners';
import PanelGrid from './PanelGrid';

function describeOnlineCount(panels, host) {
    if (!panels?.length) return host;
    const onlineCount = panels.filter((panel) => panel.isOnline).length;
    return `${onlineCount} of ${panels.length} online on ${host}`;
}

export default function PanelsScreen() {
    const router = useRouter();
    const { hasSideRail } = useLayoutMetrics();
    const host = useHubHost();
    const query = usePanelsQuery();
    const openAccount = () => router.push('/hub-account');
    const openPairingCode = () => router.push('/hub-pairing-code');
    const openPanel = (panelId) => router.push({ pathname: '/hub-panel', params: { panelId } });

    const headerActions = hasSideRail ? (
        <>
            <IconButton icon="user" label="Account" size={sizes.button} onPress={openAccount} />
            <Button icon="plus" label="Pair a panel" onPress={openPairingCode} />
        </>
    ) : (
        <>
            <IconButton icon="user" label="Account" onPress={openAccount} />
            <IconButton
                icon="plus"
                label="Pair a panel"
                gradient="control"
                onPress={openPairingCode}
            />
        </>
    );

    const renderPanels = (panels) => (
        <>
            <AlertBanners panels={panels} />
            {panels.length > 0 ? (
                <PanelGrid panels={panels} onOpenPanel={openPanel} />
            ) : (
                <Card variant="dashed">
                    <StatusMessage
                        icon="tablet"
                        title="No panels yet"
                        message="Pair a wall tablet to see how it’s doing and control it from here."
                    >
                        <Button label="Pair your first panel" onPress={openPairingCode} />
                    </StatusMessage>
                </Card>
            )}
            <Columns
                start={<ActivitySection onOpenPanel={openPanel} />}
                end={
                    <DeviceSection>
                        <ReplacePanelRow />
                    </DeviceSection>
                }
            />
        </>
    );

    return (
        <Screen
            kind="tab"
            title="Panels"
            subtitle={describeOnlineCount(query.data, host)}
            action={headerActions}
        >
            <QueryContent query={query} subject="your panels">
                {renderPanels}
            </QueryContent>
        </Screen>
    );
}
