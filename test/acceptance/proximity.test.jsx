import { act, screen } from '@testing-library/react-native';

import { advanceTime, relaunchApp } from '../helpers/renderApp';
import {
    PROXIMITY_ENABLED,
    PROXIMITY_SWITCH_LABEL,
    renderSettings,
} from '../helpers/settingsDriver';

function expectProximityBlocked({ camera, readStoredConfig }) {
    expect(readStoredConfig().settings.proximityEnabled).toBe(false);
    expect(screen.getByRole('switch', { name: PROXIMITY_SWITCH_LABEL })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
    expect(camera.getIsRunning()).toBe(false);
    expect(camera.getPromptCount()).toBe(0);
}

// iOS reports a revoked permission as denied, and Android as undetermined.
test.each(['denied', 'undetermined'])(
    'check 10: a relaunch with the permission %s turns proximity off and shows the banner',
    async (permission) => {
        const app = await renderSettings(PROXIMITY_ENABLED);
        app.camera.setState({ permission });
        expectProximityBlocked(await relaunchApp(app, '/settings'));
    },
);

test('check 10: a revocation is detected on returning to the foreground', async () => {
    const app = await renderSettings(PROXIMITY_ENABLED);
    await act(() => app.appLifecycle.setIsForeground(false));
    app.camera.setState({ permission: 'denied' });
    await act(() => app.appLifecycle.setIsForeground(true));
    await advanceTime(100);
    expectProximityBlocked(app);
});

test('check 10: the banner persists beyond the launch that detected the revocation', async () => {
    const firstLaunch = await renderSettings(PROXIMITY_ENABLED);
    firstLaunch.camera.setState({ permission: 'denied' });
    const secondLaunch = await relaunchApp(firstLaunch, '/');
    expectProximityBlocked(await relaunchApp(secondLaunch, '/settings'));
});
