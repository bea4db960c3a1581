// Checks the output of `npm run export:native`: node test/native/checkBundles.js [outputDirectory]
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const BYTECODE_BUDGET_BYTES = 5_000_000;

const DEVELOPMENT_SOURCES = [
    /^\/(dev|test)\//,
    /\.test\.jsx?$/,
    /\/node_modules\/react-native-web\//,
];

const FORBIDDEN_SOURCES = {
    android: DEVELOPMENT_SOURCES,
    ios: [...DEVELOPMENT_SOURCES, /\/react-native-vision-camera-face-detector\//],
};

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

/** Prints the size of one platform's bundle, and returns its violations. */
function checkBundle(outputDirectory, platform) {
    const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const size = formatMegabytes(statSync(bundlePath).size);
    console.log(
        `${platform}: ${size} of Hermes bytecode (budget ${formatMegabytes(BYTECODE_BUDGET_BYTES)})`,
    );

    const { sources } = readJson(`${bundlePath}.map`);
    // The patterns would match nothing if the format of the paths changed.
    if (!sources.includes('/index.js')) return ['the source map does not list /index.js'];
    return sources
        .filter((source) => FORBIDDEN_SOURCES[platform].some((pattern) => pattern.test(source)))
        .map((source) => `the bundle contains ${source}`);
}

for (const platform of Object.keys(FORBIDDEN_SOURCES)) {
    for (const violation of checkBundle(process.argv[2] ?? 'dist', platform)) {
        console.error(`${platform}: ${violation}`);
        process.exitCode = 1;
    }
}
