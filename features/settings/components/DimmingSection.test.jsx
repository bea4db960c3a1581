import { screen } from '@testing-library/react-native';

import { ENERGY, KITCHEN } from '../../../test/helpers/configFixtures';
import {
    adjustSlider,
    advanceTime,
    enterText,
    pressButton,
    pressControl,
} from '../../../test/helpers/renderApp';
import { dragSlider, getPreviewStyles, renderSettings } from '../../../test/helpers/settingsDriver';

const getPreviewOpacity = () => getPreviewStyles()[0].opacity;

describe('dim level', () => {
    test('the preview follows a drag', async () => {
        await renderSettings();
        await dragSlider('Dim level', 1);
        expect(getPreviewOpacity()).toBe(0.95);
    });

    test('is saved on release, not during the drag', async () => {
        const { readSettings } = await renderSettings();
        const releaseSlider = await dragSlider('Dim level', 0);
        expect(readSettings().dimLevel).toBe(0.8);
        await releaseSlider();
        expect(readSettings().dimLevel).toBe(0);
    });

    test('the preview returns to the saved level after a failed write', async () => {
        const { storage } = await renderSettings();
        jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
        const releaseSlider = await dragSlider('Dim level', 0);
        await releaseSlider();
        expect(getPreviewOpacity()).toBe(0.8);
    });
});

describe('fade', () => {
    test('the preview replays it at the dragged duration', async () => {
        await renderSettings();
        await dragSlider('Fade', 1);
        await advanceTime(1400);
        expect(getPreviewOpacity()).toBeCloseTo(0.4, 1);
        await advanceTime(1600);
        expect(getPreviewOpacity()).toBe(0.8);
    });

    test('a screen reader changes it by 100 ms', async () => {
        const { readSettings } = await renderSettings();
        await adjustSlider('Fade', 'increment');
        await advanceTime(100);
        expect(readSettings().fadeMs).toBe(900);
    });
});

describe('idle timeout', () => {
    test('a preset is saved', async () => {
        const { readSettings } = await renderSettings();
        await pressControl('radio', '5 min');
        expect(readSettings().idleSec).toBe(300);
    });

    test('a typed duration is saved', async () => {
        const { readSettings } = await renderSettings();
        await pressControl('radio', 'Other');
        await enterText('Duration', '15');
        await pressButton('Set');
        expect(readSettings().idleSec).toBe(15);
    });

    test('an override on the active dashboard is named', async () => {
        await renderSettings({ dashboards: [{ ...KITCHEN, idleSecondsOverride: 45 }] });
        expect(screen.getByText(/Kitchen dims after 45 s instead/)).toBeOnTheScreen();
    });

    test('an override on another dashboard is not mentioned', async () => {
        await renderSettings({ dashboards: [KITCHEN, { ...ENERGY, idleSecondsOverride: 45 }] });
        expect(screen.queryByText(/dims after 45 s/)).toBeNull();
    });
});
