/** Returns the letters and digits of a typed code, in upper-case ASCII. */
export function normalizeCode(codeText) {
    return codeText
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[^A-Z\d]/g, '');
}
