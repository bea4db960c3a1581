import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The router's testing library installs this mock. The real module keeps animation timing.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');
    return {
        ...jest.requireActual('expo-crypto'),
        randomUUID: () => crypto.randomUUID(),
        getRandomBytes: (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
        getRandomValues: (array) => crypto.randomFillSync(array),
        digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
            crypto.createHash(algorithm).update(text).digest(encoding),
    };
});

jest.mock('expo-localization', () => ({
    useCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

setUpTests();
