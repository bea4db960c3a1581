import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DETECTOR_SOURCE = '/node_modules/react-native-vision-camera-face-detector/src/index.ts';

function checkExport(iosSources) {
    const directory = mkdtempSync(path.join(tmpdir(), 'duskpanel-export-'));
    const contents = {
        'metadata.json': {
            fileMetadata: { android: { bundle: 'android.hbc' }, ios: { bundle: 'ios.hbc' } },
        },
        'android.hbc': '',
        'android.hbc.map': { sources: ['/index.js', DETECTOR_SOURCE] },
        'ios.hbc': 'x'.repeat(250_000),
        'ios.hbc.map': { sources: iosSources },
    };
    for (const [fileName, value] of Object.entries(contents)) {
        writeFileSync(path.join(directory, fileName), JSON.stringify(value));
    }
    const scriptPath = path.join(__dirname, 'checkBundles.js');
    const result = spawnSync(process.execPath, [scriptPath, directory], { encoding: 'utf8' });
    rmSync(directory, { recursive: true });
    return result;
}

test('passes a production bundle and prints its size', () => {
    expect(
        checkExport(['/index.js', '/node_modules/react-native-webview/src/index.ts']),
    ).toMatchObject({
        status: 0,
        stdout: expect.stringContaining('ios: 0.25 MB'),
    });
});

test.each([
    '/dev/billing.fake.js',
    '/test/helpers/configFixtures.js',
    '/app/index.test.jsx',
    '/node_modules/react-native-web/dist/index.js',
    DETECTOR_SOURCE,
])('fails an iOS bundle that contains %s', (source) => {
    expect(checkExport(['/index.js', source])).toMatchObject({
        status: 1,
        stderr: `ios: the bundle contains ${source}\n`,
    });
});

test('fails a source map whose paths are not relative to the project root', () => {
    expect(checkExport(['/project/index.js']).status).toBe(1);
});
