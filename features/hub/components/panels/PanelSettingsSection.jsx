import { useRouter } from 'expo-router';
import { useState } from 'react';

import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import SwitchRow from '../../../../components/SwitchRow';
import useServices from '../../../../hooks/useServices';
import useClipboardCopy from '../../hooks/useClipboardCopy';
import useHubMutation from '../../hooks/useHubMutation';
import useOwnerApi from '../../hooks/useOwnerApi';
import usePanelActions from '../../hooks/usePanelActions';
import HubConfirmationSheet from '../HubConfirmationSheet';
import RenamePanelSheet from './RenamePanelSheet';

export default function PanelSettingsSection({ panel }) {
    const router = useRouter();
    const { toasts } = useServices();
    const ownerApi = useOwnerApi();
    const { updatePanel } = usePanelActions(panel.id);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const copyControl = useClipboardCopy(panel.id, 'Copy panel ID');
    const alertsMutation = useHubMutation({
        mutationFn: (alertsEnabled) => updatePanel({ alertsEnabled }),
    });

    async function unpairPanel() {
        await ownerApi.unpairPanel(panel.id);
        toasts.showToast(`${panel.name} is unpaired.`);
        router.dismissTo('/hub');
    }

    return (
        <Section label="Manage">
            <RowGroup>
                <SwitchRow
                    icon="bell"
                    title="Alerts"
                    subtitle="When it’s offline, a page fails or its battery is low"
                    isOn={alertsMutation.isPending ? alertsMutation.variables : panel.alertsEnabled}
                    onChange={alertsMutation.mutate}
                />
                <Row icon="edit-2" title="Rename" onPress={() => setOpenSheet('rename')} />
                <Row
                    icon={copyControl.icon}
                    title={copyControl.label}
                    subtitle="For automations"
                    trailing={null}
                    onPress={copyControl.onPress}
                />
                <Row
                    icon="minus-circle"
                    tone="error"
                    title="Unpair panel"
                    onPress={() => setOpenSheet('unpair')}
                />
            </RowGroup>
            {openSheet === 'rename' && <RenamePanelSheet panel={panel} onClose={closeSheet} />}
            {openSheet === 'unpair' && (
                <HubConfirmationSheet
                    title={`Unpair ${panel.name}?`}
                    message="You’ll no longer see or control it from here. It keeps its dashboards, and its backups stay on the hub."
                    confirmLabel="Unpair"
                    onConfirm={unpairPanel}
                    onClose={closeSheet}
                />
            )}
        </Section>
    );
}
