import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import Badge from '../../../components/Badge';
import BrandMark from '../../../components/BrandMark';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import useConfig from '../../../hooks/useConfig';
import useServices from '../../../hooks/useServices';
import { isDashboardLocked } from '../../../utils/effectiveConfig';
import useKioskStore from '../../kiosk/hooks/useKioskStore';
import { getKioskStatus } from '../../kiosk/utils/kioskStatus';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import useFileSharing from '../hooks/useFileSharing';
import { describePageStatus, formatDiagnosticsReport } from '../utils/diagnosticsReport';
import DashboardDetailRow from './DashboardDetailRow';
import DiagnosticsEventsSection from './DiagnosticsEventsSection';

const REPORT_FILE = { baseName: 'diagnostics', extension: 'txt', mimeType: 'text/plain' };

function usePageStatuses() {
    const pages = useStore(useKioskStore(), (state) => getKioskStatus(state).pages);
    const effectiveConfig = useEffectiveConfig();
    return useConfig().dashboards.map((dashboard) => ({
        dashboard,
        ...describePageStatus(
            pages[dashboard.id],
            isDashboardLocked(effectiveConfig, dashboard.id),
        ),
    }));
}

export default function DiagnosticsScreen() {
    const { debugLog } = useServices();
    const pageStatuses = usePageStatuses();
    const { shareFile, isSharing, shareError } = useFileSharing();
    const appVersion = Constants.expoConfig.version;

    function shareReport() {
        const text = formatDiagnosticsReport({
            appVersion,
            systemName: `${Platform.OS} ${Platform.Version}`,
            pageStatuses,
            entries: debugLog.getState().entries,
        });
        shareFile({ ...REPORT_FILE, text });
    }

    const appSection = (
        <Section label="This app">
            <RowGroup>
                <Row
                    leading={<BrandMark size={40} />}
                    title="Duskpanel"
                    subtitle={`Version ${appVersion}`}
                >
                    <Button
                        label="Share report"
                        icon="share"
                        isBusy={isSharing}
                        onPress={shareReport}
                    />
                    <Note
                        icon="shield"
                        isError={Boolean(shareError)}
                        text={
                            shareError ??
                            'Lists pages and events, with addresses cut down to host and path.'
                        }
                    />
                </Row>
            </RowGroup>
        </Section>
    );
    const pagesSection = (
        <Section label="Pages">
            <RowGroup>
                {pageStatuses.length === 0 && (
                    <Row
                        icon="grid"
                        title="No pages yet"
                        subtitle="Add a dashboard to see it here"
                    />
                )}
                {pageStatuses.map(({ dashboard, label, tone, detail }) => (
                    <DashboardDetailRow key={dashboard.id} dashboard={dashboard} detail={detail}>
                        <Badge label={label} tone={tone} />
                    </DashboardDetailRow>
                ))}
            </RowGroup>
        </Section>
    );

    return (
        <Screen title="Diagnostics" isWide>
            <Columns
                start={
                    <>
                        {appSection}
                        {pagesSection}
                    </>
                }
                end={<DiagnosticsEventsSection />}
            />
        </Screen>
    );
}
