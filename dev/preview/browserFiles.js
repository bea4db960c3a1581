/** Stands in for the share sheet with a download, and for the picker with a file input. */
export const browserFiles = {
    async shareTextFile({ name, text, mimeType }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        link.download = name;
        link.click();
    },

    pickFile() {
        return new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.oncancel = () => resolve(null);
            input.onchange = () => {
                const [file] = input.files;
                resolve({ name: file.name, byteCount: file.size, readText: () => file.text() });
            };
            input.click();
        });
    },
};
