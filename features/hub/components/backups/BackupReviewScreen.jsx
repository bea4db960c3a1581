import { useState } from 'react';

import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import SwitchRow from '../../../../components/SwitchRow';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useServices from '../../../../hooks/useServices';
import ImportReviewScreen from '../../../settings/components/ImportReviewScreen';
import useHub from '../../hooks/useHub';
import useHubMutation from '../../hooks/useHubMutation';
import useHubState from '../../hooks/useHubState';
import useInlineTimeFormat from '../../hooks/useInlineTimeFormat';
import { planRestorePairing } from '../../utils/restorePairing';
import DeleteBackupRow from './DeleteBackupRow';

const SIGN_OUT_NOTE = 'This also signs you out of the hub on this device.';
const REPLACEMENT_NOTE = 'This also unpairs the offline panel and signs you out on this device.';
const PAIRING_FAILURE_MESSAGE =
    'Setup applied, but pairing failed. Pair this panel from the Hub tab.';

function describePairing({ name, replacedPanelId }) {
    return replacedPanelId
        ? {
              title: `Take over from ${name}`,
              subtitle:
                  'Pairs this device under that name, keeps backing up, and unpairs the offline one',
          }
        : {
              title: `Pair as “${name}”`,
              subtitle: 'This device reports to the hub and backs up to it',
          };
}

export default function BackupReviewScreen({ backup, panels }) {
    const { toasts } = useServices();
    const { showPanel } = useAppNavigation();
    const { hubActions } = useHub();
    const formatTime = useInlineTimeFormat();
    const isPaired = useHubState((state) => Boolean(state.pairing?.token));
    const [shouldPair, setShouldPair] = useState(true);
    const { mutate: signOut } = useHubMutation({ mutationFn: hubActions.signOut });
    const pairingPlan = planRestorePairing(backup, panels);
    const willPair = shouldPair && !isPaired;

    async function pairDevice() {
        try {
            await hubActions.pairRestoredDevice(pairingPlan);
            toasts.showToast(`Restored and paired as “${pairingPlan.name}”.`);
        } catch {
            toasts.showToast(PAIRING_FAILURE_MESSAGE, 'warning');
        }
    }

    function handleImported() {
        if (willPair) pairDevice();
        else signOut();
        showPanel();
    }

    return (
        <ImportReviewScreen
            title="Restore a backup"
            fileText={backup.fileText}
            sourceName={`${backup.panelName}, ${formatTime(backup.createdAt)}`}
            note={willPair && pairingPlan.replacedPanelId ? REPLACEMENT_NOTE : SIGN_OUT_NOTE}
            onImported={handleImported}
        >
            <Section label="On the hub">
                <RowGroup>
                    {!isPaired && (
                        <SwitchRow
                            icon="link"
                            {...describePairing(pairingPlan)}
                            isOn={shouldPair}
                            onChange={setShouldPair}
                        />
                    )}
                    <DeleteBackupRow backupId={backup.id} />
                </RowGroup>
            </Section>
        </ImportReviewScreen>
    );
}
