import SwitchRow from '../../../../components/SwitchRow';
import BackupContentsNote from '../backups/BackupContentsNote';

export default function BackupSwitchRow(switchRowProps) {
    return (
        <SwitchRow icon="upload-cloud" title="Back up to the hub" {...switchRowProps}>
            <BackupContentsNote />
        </SwitchRow>
    );
}
