export function getByteLength(text) {
    return new TextEncoder().encode(text).length;
}
