import { readFile } from 'node:fs/promises';

import { ENERGY, KITCHEN } from '../helpers/configFixtures';
import { expect, test } from '../playwright/fixtures';

test('a setup exported from one panel runs on a new panel after an import from Onboarding', async ({
    browser,
    page,
    openApp,
    sampleServer,
}) => {
    const kitchenUrl = `${sampleServer.url}/home`;
    const dashboards = [{ ...KITCHEN, name: 'Küche 🍳', url: kitchenUrl }, ENERGY];
    await openApp({ route: '/settings', config: { dashboards, settings: { idleSec: 45 } } });
    await page.getByRole('button', { name: 'Export setup' }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Share file' }).click();
    const exportPath = await (await download).path();

    const newPanel = await browser.newPage();
    await openApp({ page: newPanel });
    const fileChooser = newPanel.waitForEvent('filechooser');
    await newPanel.getByRole('button', { name: /import/i }).click();
    await (await fileChooser).setFiles(exportPath);
    await newPanel.getByRole('button', { name: 'Apply this setup' }).click();

    await expect(newPanel.frameLocator('iframe').getByText('Kitchen lights')).toBeVisible();
    const storedText = await newPanel.evaluate(() => localStorage.getItem('duskpanel.config'));
    expect({ format: 'duskpanel-config', ...JSON.parse(storedText) }).toEqual(
        JSON.parse(await readFile(exportPath, 'utf8')),
    );
    await newPanel.close();
});
