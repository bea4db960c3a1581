import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Mail apps and cloud drives often label a JSON file as text or as binary data.
const PICKER_MIME_TYPES = ['application/json', 'text/*', 'application/octet-stream'];

export const files = {
    /** Opens the share sheet. The file stays in the cache, since its receiver may read it later. */
    async shareTextFile({ name, text, mimeType }) {
        const file = new File(Paths.cache, name);
        file.create({ overwrite: true });
        await file.write(text);
        await shareAsync(file.uri, { mimeType });
    },

    /**
     * Opens the system's file picker, and resolves null when it is cancelled.
     *
     * @returns {Promise<{ name: string, byteCount: number, readText: () => Promise<string> } | null>}
     */
    async pickFile() {
        const { canceled, assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES });
        if (canceled) return null;
        const [{ name, uri }] = assets;
        const file = new File(uri);
        return { name, byteCount: file.size, readText: () => file.text() };
    },
};
