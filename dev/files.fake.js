import { getByteLength } from '../utils/byteLength';

/** A share sheet that records its files, and a picker that returns the file set beforehand. */
export function createFakeFiles() {
    const sharedFiles = [];
    let pickedFile = null;
    return {
        shareTextFile: async (file) => void sharedFiles.push(file),
        pickFile: async () => pickedFile,

        sharedFiles,
        setPickedFile(name, text) {
            pickedFile = { name, byteCount: getByteLength(text), readText: async () => text };
        },
    };
}
