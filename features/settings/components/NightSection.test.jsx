import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { enterText, pressButton } from '../../../test/helpers/renderApp';
import { dragSlider, getPreviewStyles, renderSettings } from '../../../test/helpers/settingsDriver';

const NIGHT_ENABLED = { settings: { nightEnabled: true } };

async function pickTime(buttonName, timeText) {
    await pressButton(buttonName);
    await enterText('Time', timeText);
    await pressButton('Done');
}

beforeEach(() => {
    useCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

test.each([
    ['nightStart', 'Night starts at 22:00'],
    ['nightEnd', 'Night ends at 06:00'],
])('the time picker saves %s', async (field, buttonName) => {
    const { readSettings } = await renderSettings(NIGHT_ENABLED);
    await pickTime(buttonName, '23:30');
    expect(readSettings()[field]).toBe('23:30');
});

test('cancelling the time picker saves nothing', async () => {
    const { readSettings } = await renderSettings(NIGHT_ENABLED);
    await pressButton(/Night starts/);
    await enterText('Time', '23:30');
    await pressButton('Close');
    expect(readSettings().nightStart).toBe('22:00');
});

test('equal times are a field error and are not saved', async () => {
    const { readSettings } = await renderSettings(NIGHT_ENABLED);
    await pickTime(/Night starts/, '06:00');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose different start and end times.');
    expect(readSettings().nightStart).toBe('22:00');
});

test('a valid time clears the field error', async () => {
    await renderSettings(NIGHT_ENABLED);
    await pickTime(/Night starts/, '06:00');
    await pickTime(/Night starts/, '21:00');
    expect(screen.queryByRole('alert')).toBeNull();
});

test('times follow a 12 hour device clock', async () => {
    useCalendars.mockReturnValue([{ uses24hourClock: false }]);
    await renderSettings(NIGHT_ENABLED);
    expect(screen.getByRole('button', { name: /Night starts at 10:00\sPM/ })).toBeOnTheScreen();
});

test('every preview follows a drag of the night level', async () => {
    await renderSettings(NIGHT_ENABLED);
    await dragSlider('Night dim level', 1);
    expect(getPreviewStyles()).toMatchObject([{ opacity: 0.98 }, { opacity: 0.98 }]);
});

test('the night level is saved on release', async () => {
    const { readSettings } = await renderSettings(NIGHT_ENABLED);
    const releaseSlider = await dragSlider('Night dim level', 1);
    await releaseSlider();
    expect(readSettings().nightDimLevel).toBe(0.98);
});
