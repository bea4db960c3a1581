import { screen } from '@testing-library/react-native';

import { CONFIG_STORAGE_KEY } from '../services/configStore';
import { ENERGY } from '../test/helpers/configFixtures';
import { getVisibleDashboardUrl, renderKiosk } from '../test/helpers/kioskDriver';
import { advanceTime, createTestServices, pressButton, renderApp } from '../test/helpers/renderApp';

const TRUNCATED_VALUE = '{"schemaVersion":1,"dashboards":[{"na';

function renderWithStoredText(storedText) {
    const services = createTestServices();
    services.storage.items.set(CONFIG_STORAGE_KEY, storedText);
    return renderApp({ services });
}

async function confirmReset() {
    await pressButton('Start over');
    await pressButton('Start with a new setup');
}

test.each([
    [TRUNCATED_VALUE, 'Your saved setup can’t be read'],
    ['{"schemaVersion":2}', 'Your setup needs a newer Duskpanel'],
])('the stored value %s shows an error and is not overwritten', async (storedText, heading) => {
    const { storage } = await renderWithStoredText(storedText);

    expect(screen.getByRole('heading', { name: heading })).toBeVisible();
    expect(storage.items.get(CONFIG_STORAGE_KEY)).toBe(storedText);
});

test('"Start over" copies the raw value to another key', async () => {
    const { storage, readStoredConfig } = await renderWithStoredText(TRUNCATED_VALUE);

    await confirmReset();

    expect(readStoredConfig().dashboards).toEqual([]);
    expect([...storage.items.values()]).toContain(TRUNCATED_VALUE);
});

test('"Start over" overwrites nothing when the copy fails', async () => {
    const { storage } = await renderWithStoredText(TRUNCATED_VALUE);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await confirmReset();

    expect(storage.items.get(CONFIG_STORAGE_KEY)).toBe(TRUNCATED_VALUE);
});

test.each([
    ['"Try again"', () => pressButton('Try again')],
    ['the automatic retry', () => advanceTime(10_000)],
])('%s opens the Kiosk after a temporary read failure', async (description, triggerRetry) => {
    const services = createTestServices();
    const getItem = jest
        .spyOn(services.storage, 'getItem')
        .mockRejectedValue(new Error('SQLITE_BUSY'));
    await renderKiosk({ services });
    getItem.mockRestore();

    await triggerRetry();
    await advanceTime(500);

    expect(getVisibleDashboardUrl()).toBe(ENERGY.url);
});
