import ConfirmationSheet from '../../../components/ConfirmationSheet';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import useConfig from '../../../hooks/useConfig';
import { serializeExportFile } from '../../../utils/exportFile';
import useFileSharing from '../hooks/useFileSharing';

const EXPORT_FILE = { baseName: 'setup', extension: 'json', mimeType: 'application/json' };

export default function ExportSheet({ onClose }) {
    const config = useConfig();
    const { shareFile, isSharing, shareError } = useFileSharing();

    // iOS cannot present the share sheet from a modal that is closing, so this one closes last.
    async function exportConfig() {
        if (await shareFile({ ...EXPORT_FILE, text: serializeExportFile(config) })) onClose();
    }

    return (
        <ConfirmationSheet
            title="Export this setup"
            onClose={onClose}
            message="One file to keep as a backup, or to set up another panel."
            confirmLabel="Share file"
            confirmVariant="primary"
            isBusy={isSharing}
            onConfirm={exportConfig}
        >
            <RowGroup>
                <Row
                    icon="file-text"
                    tone="warning"
                    title="In the file"
                    subtitle="Settings, page scripts and full addresses, with any keys in them"
                />
                <Row
                    icon="shield"
                    tone="active"
                    title="Not in the file"
                    subtitle="Everything in the keychain: sign-ins, passwords and the PIN"
                />
            </RowGroup>
            {shareError && <Note isError text={shareError} />}
        </ConfirmationSheet>
    );
}
