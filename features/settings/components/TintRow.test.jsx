import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../../test/helpers/renderApp';
import { getPreviewStyles, renderSettings } from '../../../test/helpers/settingsDriver';

async function openCustomTint() {
    const app = await renderSettings();
    await pressControl('radio', 'Custom colour');
    return app;
}

test('a preset is saved and previewed', async () => {
    const { readSettings } = await renderSettings();
    await pressControl('radio', 'Amber');
    expect(readSettings().overlayColor).toBe('#331A00');
    expect(getPreviewStyles()[0].backgroundColor).toBe('#331A00');
});

test('a colour outside the presets selects the custom swatch', async () => {
    await renderSettings({ settings: { overlayColor: '#123456' } });
    expect(screen.getByRole('radio', { name: 'Custom colour' })).toBeChecked();
});

test('a palette colour is saved without typing', async () => {
    const { readSettings } = await openCustomTint();
    await pressControl('radio', 'Deep red');
    await pressButton('Use this colour');
    expect(readSettings().overlayColor).toBe('#2F0404');
});

test('a typed colour is previewed before it is saved', async () => {
    const { readSettings } = await openCustomTint();
    await enterText('Colour', 'maroon');
    expect(getPreviewStyles().at(-1).backgroundColor).toBe('#800000');
    expect(readSettings().overlayColor).toBe('#000000');
});

test('a typed colour is saved as hex', async () => {
    const { readSettings } = await openCustomTint();
    await enterText('Colour', 'rgb(51, 20, 0)');
    await pressButton('Use this colour');
    expect(readSettings().overlayColor).toBe('#331400');
});

test('an unknown colour is a field error', async () => {
    await openCustomTint();
    await enterText('Colour', 'sunset');
    await pressButton('Use this colour');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a colour such as/);
});

test('a light colour shows a warning', async () => {
    await openCustomTint();
    await enterText('Colour', 'white');
    expect(screen.getByText(/keeps the panel glowing/)).toBeOnTheScreen();
});

test('a failed write keeps the typed colour and shows an error in the sheet', async () => {
    const { storage } = await openCustomTint();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await enterText('Colour', 'maroon');
    await pressButton('Use this colour');
    expect(screen.getByLabelText('Colour')).toHaveDisplayValue('maroon');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});

test('declining the discard prompt keeps the typed colour', async () => {
    await openCustomTint();
    await enterText('Colour', 'maroon');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Colour')).toHaveDisplayValue('maroon');
});

test('discarding closes the sheet without saving', async () => {
    const { readSettings } = await openCustomTint();
    await enterText('Colour', 'maroon');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Colour')).toBeNull();
    expect(readSettings().overlayColor).toBe('#000000');
});
