import { act, screen } from '@testing-library/react-native';

import { openSettingsByGesture, renderKiosk } from '../../test/helpers/kioskDriver';
import { advanceTime } from '../../test/helpers/renderApp';

const SYSTEM_LEVEL = 0.5;
const MANAGED_LEVEL = 0.8;

const renderManagedKiosk = () =>
    renderKiosk({ settings: { managedBrightness: true, brightness: MANAGED_LEVEL } });
const setIsForeground = (app, isForeground) =>
    act(() => app.appLifecycle.setIsForeground(isForeground));

test.each([true, false])('with keepAwake %s the wake lock follows the setting', async (isOn) => {
    const { keepAwake } = await renderKiosk({ settings: { keepAwake: isOn } });

    expect(keepAwake.getIsActive()).toBe(isOn);
});

test('the native screen of the Kiosk hides the status bar', async () => {
    await renderKiosk();

    expect(screen.container.queryAll(({ props }) => props.statusBarHidden)).toHaveLength(1);
});

test('the wake lock is released in Settings', async () => {
    const { keepAwake } = await renderKiosk();

    await openSettingsByGesture();

    expect(keepAwake.getIsActive()).toBe(false);
});

test('the wake lock is released in the background', async () => {
    const app = await renderKiosk();

    await setIsForeground(app, false);

    expect(app.keepAwake.getIsActive()).toBe(false);
});

test('the brightness is unchanged by default', async () => {
    const { brightness } = await renderKiosk();

    expect(await brightness.getLevel()).toBe(SYSTEM_LEVEL);
});

test('dimming does not change the managed brightness', async () => {
    const { brightness } = await renderManagedKiosk();

    await advanceTime(16_000);

    expect(await brightness.getLevel()).toBe(MANAGED_LEVEL);
});

test('each screen-off restores the original level, and each screen-on the managed one', async () => {
    const app = await renderManagedKiosk();

    const levels = [];
    for (const isForeground of [false, true, false]) {
        await setIsForeground(app, isForeground);
        levels.push(await app.brightness.getLevel());
    }

    expect(levels).toEqual([SYSTEM_LEVEL, MANAGED_LEVEL, SYSTEM_LEVEL]);
});
