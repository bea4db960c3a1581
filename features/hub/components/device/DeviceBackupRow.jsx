import useConfig from '../../../../hooks/useConfig';
import useHub from '../../hooks/useHub';
import useHubMutation from '../../hooks/useHubMutation';
import useHubState from '../../hooks/useHubState';
import useInlineTimeFormat from '../../hooks/useInlineTimeFormat';
import BackupSwitchRow from './BackupSwitchRow';

/** This panel's backup switch, with the outcome of its last upload. */
export default function DeviceBackupRow() {
    const { hubActions } = useHub();
    const { dashboards } = useConfig();
    const formatTime = useInlineTimeFormat();
    const isEnabled = useHubState((state) => Boolean(state.pairing?.isBackupEnabled));
    const isConnected = useHubState((state) => state.panelConnection === 'connected');
    const lastUpload = useHubState((state) => state.lastUpload);
    const { mutate: setIsEnabled } = useHubMutation({ mutationFn: hubActions.setBackupEnabled });

    function describeBackupState() {
        if (!isEnabled) return 'Off';
        if (dashboards.length === 0) return 'Starts once this panel has a dashboard';
        if (!isConnected) return 'Waiting for the hub';
        if (lastUpload?.error) return 'The last backup failed. Trying again soon.';
        return lastUpload ? `Last backup ${formatTime(lastUpload.savedAt)}` : 'Backing up…';
    }

    return (
        <BackupSwitchRow
            tone={lastUpload?.error ? 'warning' : undefined}
            subtitle={describeBackupState()}
            isOn={isEnabled}
            onChange={setIsEnabled}
        />
    );
}
