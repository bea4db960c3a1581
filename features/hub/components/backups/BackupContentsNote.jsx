import Note from '../../../../components/Note';

export default function BackupContentsNote() {
    return (
        <Note
            icon="info"
            text="Backups include full dashboard addresses and scripts. Keychain items, such as logins and the PIN, aren’t included."
        />
    );
}
