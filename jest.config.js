// A zone with daylight saving time, so that wall-clock rules are tested across its changes.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGE_PREFIXES = [
    '@expo',
    '@react-native',
    'chroma-js',
    'expo',
    'fast-check',
    'home-assistant-js-websocket',
    'pure-rand',
    'react-native',
    'simple-icons',
    'standard-navigation',
];

const sharedOptions = {
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
    transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
    ],
};

function createPlatformProject(platform) {
    return {
        ...sharedOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-reanimated/jest/resolver',
        setupFilesAfterEnv: [
            '<rootDir>/test/setup/failOnConsoleOutput.js',
            '<rootDir>/test/setup/setUpReactNative.js',
        ],
        testMatch: ['<rootDir>/**/*.test.jsx'],
    };
}

// *.test.js runs once, in Node. *.test.jsx runs under both React Native presets.
module.exports = {
    // The first test of a cold run transforms every route.
    testTimeout: 180_000,
    workerIdleMemoryLimit: '2GB',
    projects: [
        {
            ...sharedOptions,
            displayName: 'node',
            setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.js'],
            testMatch: ['<rootDir>/**/*.test.js'],
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
