/** Returns the storage items of a debug log with `entries`, newest first and an hour apart. */
export function buildDebugLogItems(entries) {
    const storedEntries = entries.map((entry, index) => ({
        id: entries.length - index,
        loggedAt: Date.now() - index * 3_600_000,
        level: 'error',
        source: 'Kitchen',
        repeatCount: 1,
        ...entry,
    }));
    return { 'duskpanel.debugLog': JSON.stringify(storedEntries) };
}
