import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildCycle, ENERGY, KITCHEN } from '../../../test/helpers/configFixtures';
import { pressButton, pressControl } from '../../../test/helpers/renderApp';
import {
    dragSlider,
    PROXIMITY_SWITCH_LABEL,
    renderSettings,
} from '../../../test/helpers/settingsDriver';

test.each([
    ['Keep awake', { keepAwake: false }],
    ['Set brightness', { managedBrightness: true }],
    ['Night mode', { nightEnabled: true }],
])('the "%s" switch saves %j', async (name, expectedSettings) => {
    const { readSettings } = await renderSettings();
    await pressControl('switch', name);
    expect(readSettings()).toMatchObject(expectedSettings);
});

test('the brightness slider saves its level', async () => {
    const { readSettings } = await renderSettings({ settings: { managedBrightness: true } });
    const releaseSlider = await dragSlider('Brightness', 0.4);
    await releaseSlider();
    expect(readSettings().brightness).toBe(0.4);
});

describe('free tier', () => {
    test('tint, night mode and proximity carry a Pro badge', async () => {
        await renderSettings({ isPro: false });
        expect(screen.getAllByText('Pro')).toHaveLength(3);
    });

    test.each([
        ['switch', 'Night mode'],
        ['switch', PROXIMITY_SWITCH_LABEL],
        ['radio', 'Amber'],
        ['radio', 'Custom colour'],
    ])('the %s "%s" opens Upgrade instead of saving', async (role, name) => {
        const { getPathname, readSettings } = await renderSettings({ isPro: false });
        const expectedSettings = readSettings();
        await pressControl(role, name);
        expect(getPathname()).toBe('/upgrade');
        expect(readSettings()).toEqual(expectedSettings);
    });
});

describe('suspended dimming banner', () => {
    const dashboards = [KITCHEN, ENERGY];
    const cycle = buildCycle(dashboards, [], { dimMode: 'disabledWhileCycling' });

    test('links to the cycle that suspends dimming', async () => {
        const { getPathname } = await renderSettings({ dashboards, cycle });
        await pressButton('Edit cycle');
        expect(getPathname()).toBe('/cycle');
    });

    test.each([
        ['is off', { cycle: { ...cycle, enabled: false } }],
        ['has one entry', { cycle: { ...cycle, entries: cycle.entries.slice(1) } }],
        ['dims as usual', { cycle: { ...cycle, dimMode: 'applyAcrossCycle' } }],
        ['is locked', { cycle, isPro: false }],
    ])('is absent when the cycle %s', async (_, options) => {
        await renderSettings({ dashboards, ...options });
        expect(screen.queryByRole('button', { name: 'Edit cycle' })).toBeNull();
    });
});

describe('subscription links', () => {
    test('Manage subscription opens the platform’s store', async () => {
        await renderSettings();
        await pressControl('link', 'Manage subscription');
        const expectedUrl = Platform.select({
            ios: 'https://apps.apple.com/account/subscriptions',
            android: 'https://play.google.com/store/account/subscriptions',
        });
        expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
    });

    test('Restore purchases unlocks Pro', async () => {
        const { billing } = await renderSettings({ isPro: false });
        jest.spyOn(billing, 'restore').mockResolvedValue({ pro: true, expiresAt: null });
        await pressButton('Restore purchases');
        expect(screen.getByText('You’re subscribed')).toBeOnTheScreen();
    });
});

describe('after a lapse', () => {
    const settings = { nightEnabled: true, overlayColor: '#331A00', proximityEnabled: true };

    async function renderLapsedSettings() {
        const app = await renderSettings({ settings, camera: { permission: 'granted' } });
        await act(() => app.billing.setPro(false));
        return app;
    }

    test('paid settings are shown as off', async () => {
        await renderLapsedSettings();
        expect(screen.getByRole('switch', { name: 'Night mode' })).not.toBeChecked();
        expect(screen.getByRole('switch', { name: PROXIMITY_SWITCH_LABEL })).not.toBeChecked();
        expect(screen.getByRole('radio', { name: 'Black' })).toBeChecked();
    });

    test('paid settings keep their saved values', async () => {
        const app = await renderLapsedSettings();
        expect(app.readSettings()).toMatchObject(settings);
    });
});
