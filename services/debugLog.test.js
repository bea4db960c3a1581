import { createFakeStorage } from '../dev/device.fake';
import { createDebugLog, MAX_LOG_ENTRY_COUNT } from './debugLog';
import { createJsonStorage } from './jsonStorage';

const createPreferences = () => createJsonStorage(createFakeStorage(), async () => 'test');
const getMessages = (debugLog) => debugLog.getState().entries.map((entry) => entry.message);

test('entries of an earlier launch stay below new ones', async () => {
    const preferences = createPreferences();
    await createDebugLog(preferences).logInfo('Energy', 'first');

    const debugLog = createDebugLog(preferences);
    await debugLog.logInfo('Energy', 'second');

    expect(getMessages(debugLog)).toEqual(['second', 'first']);
});

test('the oldest entry is dropped at the limit', async () => {
    const debugLog = createDebugLog(createPreferences());

    for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index += 1) {
        await debugLog.logInfo('Energy', String(index));
    }

    expect(getMessages(debugLog)).toHaveLength(MAX_LOG_ENTRY_COUNT);
    expect(getMessages(debugLog).at(-1)).toBe('1');
});

test('a repeated message increments repeatCount', async () => {
    const debugLog = createDebugLog(createPreferences());

    await debugLog.logError('Energy', new Error('failed'));
    await debugLog.logError('Energy', 'failed');

    expect(debugLog.getState().entries).toMatchObject([{ message: 'failed', repeatCount: 2 }]);
});

test.each([
    ['GET https://ann:pw@nas:3000/d?key=secret#token failed', 'GET nas:3000/d failed'],
    ['fetch /api/state?key=secret failed', 'fetch /api/state failed'],
    ['Bearer eyJhbGci.eyJpc3Mi.c2ln refused', 'Bearer [token] refused'],
])('%j is logged without its secret', async (message, expectedMessage) => {
    const debugLog = createDebugLog(createPreferences());

    await debugLog.logError('Energy', message);

    expect(getMessages(debugLog)).toEqual([expectedMessage]);
});
