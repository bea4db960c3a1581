import { parseJson } from '../utils/json';

/**
 * Stores JSON values under a namespace. Every method rejects when `storage` does.
 *
 * @param {import('./deviceServices').KeyValueStorage} storage
 * @param {() => Promise<string>} getNamespace
 */
export function createJsonStorage(storage, getNamespace) {
    const getStorageKey = async (key) => `${await getNamespace()}.${key}`;
    return {
        /** Resolves null when the value is missing or does not match the zod `schema`. */
        async readValue(key, schema) {
            const storedText = await storage.getItem(await getStorageKey(key));
            return storedText === null ? null : parseJson(storedText, schema);
        },
        async writeValue(key, value) {
            await storage.setItem(await getStorageKey(key), JSON.stringify(value));
        },
        async removeValue(key) {
            await storage.removeItem(await getStorageKey(key));
        },
    };
}
