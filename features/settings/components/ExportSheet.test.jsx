import { screen } from '@testing-library/react-native';

import { ENERGY, KITCHEN } from '../../../test/helpers/configFixtures';
import { buildExportFileText } from '../../../test/helpers/exportFileFixtures';
import { pressButton } from '../../../test/helpers/renderApp';
import { renderSettings } from '../../../test/helpers/settingsDriver';
import { parseExportFile } from '../../../utils/exportFile';

const CONFIG = {
    dashboards: [{ ...KITCHEN, injectScript: 'hideMenu();' }, ENERGY],
    settings: { nightEnabled: true },
};

async function exportConfig(app) {
    await pressButton('Export setup');
    await pressButton('Share file');
    return app.files.sharedFiles[0];
}

test('states what the file includes before sharing it', async () => {
    const app = await renderSettings({ isPro: false, ...CONFIG });
    await pressButton('Export setup');
    expect(screen.getByText(/page scripts and full addresses/)).toBeOnTheScreen();
    expect(screen.getByText(/keychain: sign-ins, passwords and the PIN/)).toBeOnTheScreen();
    expect(app.files.sharedFiles).toEqual([]);
});

test('names the file after the local date', async () => {
    const app = await renderSettings({ isPro: false, ...CONFIG });
    jest.setSystemTime(new Date(2027, 2, 4, 0, 30));
    expect(await exportConfig(app)).toMatchObject({
        name: 'duskpanel-setup-2027-03-04.json',
        mimeType: 'application/json',
    });
});

test('exports the values that the free tier locks', async () => {
    const { text } = await exportConfig(await renderSettings({ isPro: false, ...CONFIG }));
    expect(parseExportFile(text).config).toMatchObject(CONFIG);
});

test('exports no login from the keychain', async () => {
    const app = await renderSettings({ isPro: false, ...CONFIG });
    const dashboards = [{ ...KITCHEN, url: 'http://viewer:hunter2@nas.local/' }];
    app.files.setPickedFile('setup.json', buildExportFileText({ dashboards }));
    await pressButton('Import setup');
    await pressButton('Apply this setup');

    const { text } = await exportConfig(app);
    expect(text).toMatch('http://nas.local/');
    expect(text).not.toMatch(/viewer|hunter2/);
});

test('reports a share failure inside the sheet', async () => {
    const app = await renderSettings({ isPro: false, ...CONFIG });
    jest.spyOn(app.files, 'shareTextFile').mockRejectedValue(new Error('Storage full'));
    await exportConfig(app);
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share the file/);
});
