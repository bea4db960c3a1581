import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';

import useInactivityExemption from '../../../hooks/useInactivityExemption';
import useServices from '../../../hooks/useServices';

/** Opens the system share sheet. `shareError` is text for the user after a failed attempt. */
export default function useFileSharing() {
    const { debugLog, files } = useServices();
    const [isSharing, setIsSharing] = useState(false);
    const [shareError, setShareError] = useState(null);
    // Touches in the system's sheet do not reach the app.
    useInactivityExemption(isSharing);

    /** Shares `text` as duskpanel-<baseName>-<date>.<extension>, and resolves false on failure. */
    async function shareFile({ baseName, extension, mimeType, text }) {
        const name = `duskpanel-${baseName}-${lightFormat(new Date(), 'yyyy-MM-dd')}.${extension}`;
        setShareError(null);
        setIsSharing(true);
        try {
            await files.shareTextFile({ name, text, mimeType });
            return true;
        } catch (error) {
            debugLog.logError('Sharing', error);
            setShareError('Couldn’t share the file. Free up some storage and try again.');
            return false;
        } finally {
            setIsSharing(false);
        }
    }

    return { shareFile, isSharing, shareError };
}
