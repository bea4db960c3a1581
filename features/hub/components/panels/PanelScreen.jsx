import { useLocalSearchParams, useRouter } from 'expo-router';

import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Screen from '../../../../components/Screen';
import StatusMessage from '../../../../components/StatusMessage';
import useInlineTimeFormat from '../../hooks/useInlineTimeFormat';
import usePanelsQuery from '../../hooks/usePanelsQuery';
import PanelBackupsSection from '../backups/PanelBackupsSection';
import QueryContent from '../QueryContent';
import ActivitySection from './ActivitySection';
import AlertBanners from './AlertBanners';
import PanelDashboardsSection from './PanelDashboardsSection';
import PanelSettingsSection from './PanelSettingsSection';
import PanelStatusSection from './PanelStatusSection';

function PanelDetails({ panel }) {
    return (
        <>
            <AlertBanners panels={[panel]} />
            <Columns
                start={
                    <>
                        <PanelStatusSection panel={panel} />
                        <PanelDashboardsSection panel={panel} />
                        <ActivitySection panelId={panel.id} />
                    </>
                }
                end={
                    <>
                        <PanelBackupsSection panelId={panel.id} />
                        <PanelSettingsSection panel={panel} />
                    </>
                }
            />
        </>
    );
}

function MissingPanel() {
    const router = useRouter();
    return (
        <StatusMessage
            icon="minus-circle"
            title="This panel isn’t on the hub"
            message="It may have been unpaired. Any backups it made are still there."
        >
            <Button label="See your panels" onPress={() => router.dismissTo('/hub')} />
        </StatusMessage>
    );
}

export default function PanelScreen() {
    const { panelId } = useLocalSearchParams();
    const formatTime = useInlineTimeFormat();
    const query = usePanelsQuery();
    const panel = query.data?.find(({ id }) => id === panelId);
    const subtitleParts = [
        panel && `Paired ${formatTime(panel.pairedAt)}`,
        panel?.status && `Version ${panel.status.appVersion}`,
    ];
    return (
        <Screen
            title={panel?.name ?? 'Panel'}
            subtitle={subtitleParts.filter(Boolean).join(' · ')}
            isWide
        >
            <QueryContent query={query} subject="this panel">
                {() => (panel ? <PanelDetails panel={panel} /> : <MissingPanel />)}
            </QueryContent>
        </Screen>
    );
}
