import { useEffect, useState } from 'react';

import { MAX_EXPORT_FILE_BYTES } from '../../../constants/limits';
import useInactivityExemption from '../../../hooks/useInactivityExemption';
import useServices from '../../../hooks/useServices';
import { FILE_ERRORS } from '../../../utils/exportFileErrors';

async function pickExportFile({ debugLog, files }) {
    try {
        const file = await files.pickFile();
        if (!file) return null;
        // The size is checked first, because reading a video would exhaust the app's memory.
        if (file.byteCount > MAX_EXPORT_FILE_BYTES) {
            return { name: file.name, error: FILE_ERRORS.tooLarge };
        }
        return { name: file.name, text: await file.readText() };
    } catch (error) {
        debugLog.logError('Import', error);
        return { error: FILE_ERRORS.unreadable };
    }
}

/**
 * Opens the system file picker on mount and on `openPicker`. `file` is null until one is chosen,
 * then `{ name, text }` or `{ name, error }`. Cancelling keeps the previous file.
 */
export default function useFilePicker() {
    const services = useServices();
    const [isPicking, setIsPicking] = useState(true);
    const [file, setFile] = useState(null);
    // Touches in the system's picker do not reach the app.
    useInactivityExemption(isPicking);

    useEffect(() => {
        if (!isPicking) return;
        pickExportFile(services).then((pickedFile) => {
            if (pickedFile) setFile(pickedFile);
            setIsPicking(false);
        });
    }, [isPicking, services]);

    return { file, isPicking, openPicker: () => setIsPicking(true) };
}
