import { File, Paths } from 'expo-file-system';

import { expoModules } from '../../test/native/nativeModules';
import { files } from './files';

const { getDocumentAsync } = expoModules.ExpoDocumentPicker;
const { shareAsync } = expoModules.ExpoSharing;

async function shareText(text) {
    await files.shareTextFile({ name: 'export.json', text, mimeType: 'application/json' });
    return new File(shareAsync.mock.lastCall[0]);
}

test('shareTextFile shares a cache file with its name and MIME type', async () => {
    await shareText('{}');
    expect(shareAsync).toHaveBeenLastCalledWith(new File(Paths.cache, 'export.json').uri, {
        mimeType: 'application/json',
    });
});

test('shareTextFile replaces an earlier file of the same name', async () => {
    await shareText('the first, longer text');
    expect((await shareText('Küche')).textSync()).toBe('Küche');
});

test('pickFile resolves null when the picker is cancelled', async () => {
    expect(await files.pickFile()).toBeNull();
});

test('pickFile resolves the original name with the size and text of the cached copy', async () => {
    const cachedCopy = new File(Paths.cache, 'copy');
    await cachedCopy.write('Küche');
    getDocumentAsync.mockResolvedValueOnce({
        canceled: false,
        assets: [{ name: 'panel.json', uri: cachedCopy.uri }],
    });

    const { name, byteCount, readText } = await files.pickFile();

    expect([name, byteCount, await readText()]).toEqual(['panel.json', 6, 'Küche']);
});
