import Note from '../../../../components/Note';
import SwitchRow from '../../../../components/SwitchRow';

export default function BackupSwitchRow(switchRowProps) {
    return (
        <SwitchRow icon="upload-cloud" title="Back up to the hub" {...switchRowProps}>
            <Note
                icon="info"
                text="Backups include full dashboard addresses and scripts. Keychain items, such as sign-ins and the PIN, aren’t included."
            />
        </SwitchRow>
    );
}
