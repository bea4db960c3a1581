import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, pressButton, pressControl } from '../../../test/helpers/renderApp';
import {
    PROXIMITY_ENABLED,
    PROXIMITY_SWITCH_LABEL,
    renderSettings,
} from '../../../test/helpers/settingsDriver';

const pressSwitch = () => pressControl('switch', PROXIMITY_SWITCH_LABEL);
const queryBanner = () => screen.queryByText(/isn’t allowed to use the camera/);

async function refusePermission() {
    const app = await renderSettings();
    app.camera.setState({ promptResult: 'denied' });
    await pressSwitch();
    return app;
}

describe('permission', () => {
    test('is requested only at the switch', async () => {
        const { camera } = await renderSettings();
        expect(camera.getPromptCount()).toBe(0);
        await pressSwitch();
        expect(camera.getPromptCount()).toBe(1);
    });

    test('is not requested on the free tier', async () => {
        const { camera } = await renderSettings({ isPro: false });
        await pressSwitch();
        expect(camera.getPromptCount()).toBe(0);
    });

    test('a grant turns proximity on', async () => {
        const { readSettings } = await renderSettings();
        await pressSwitch();
        expect(readSettings().proximityEnabled).toBe(true);
    });

    test('a refusal leaves proximity off and shows the banner', async () => {
        const { readSettings } = await refusePermission();
        expect(readSettings().proximityEnabled).toBe(false);
        expect(queryBanner()).toBeOnTheScreen();
    });

    test('a failed request shows a toast', async () => {
        const { camera } = await renderSettings();
        jest.spyOn(camera, 'requestPermission').mockRejectedValue(new Error('No activity'));
        await pressSwitch();
        expect(screen.getByText(/Couldn’t ask for the camera/)).toBeOnTheScreen();
    });
});

describe('banner', () => {
    test('opens the system settings', async () => {
        await refusePermission();
        await pressButton('Open system settings');
        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test('disappears after a grant in the system settings', async () => {
        const { appLifecycle, camera } = await refusePermission();
        camera.setState({ permission: 'granted' });
        await act(() => appLifecycle.setIsForeground(true));
        await advanceTime(100);
        expect(queryBanner()).toBeNull();
    });

    test('is absent when the permission was revoked while proximity was off', async () => {
        await renderSettings({ camera: { permission: 'denied' } });
        expect(queryBanner()).toBeNull();
    });
});

test('the switch is disabled with its reason on a device with no front camera', async () => {
    await renderSettings({ camera: { hasFrontCamera: false } });
    expect(screen.getByRole('switch', { name: PROXIMITY_SWITCH_LABEL })).toBeDisabled();
    expect(screen.getByText('This device has no front camera')).toBeOnTheScreen();
});

test('the away delay is saved', async () => {
    const { readSettings } = await renderSettings(PROXIMITY_ENABLED);
    await pressControl('radio', '10 s');
    expect(readSettings().proximityAwaySec).toBe(10);
});

test('a higher sensitivity lowers minFaceSize', async () => {
    const { camera } = await renderSettings(PROXIMITY_ENABLED);
    const mediumMinFaceSize = camera.getMinFaceSize();
    await pressControl('radio', 'High');
    expect(camera.getMinFaceSize()).toBeLessThan(mediumMinFaceSize);
});

describe('indicator', () => {
    test('follows the face', async () => {
        const { camera } = await renderSettings(PROXIMITY_ENABLED);
        await act(() => camera.setIsFacePresent(true));
        expect(screen.getByText('Someone is in view')).toBeOnTheScreen();
        await act(() => camera.setIsFacePresent(false));
        expect(screen.getByText('Nobody is in view')).toBeOnTheScreen();
    });

    test('shows a camera error', async () => {
        const { camera } = await renderSettings(PROXIMITY_ENABLED);
        await act(() => camera.emitError('Camera in use'));
        expect(screen.getByText(/The camera stopped/)).toBeOnTheScreen();
    });

    test.each([
        ['the switch is turned off', pressSwitch],
        ['another tab is selected', () => pressControl('tab', 'Dashboards')],
        ['another screen covers Settings', () => pressButton('Privacy')],
        ['the app is backgrounded', (app) => act(() => app.appLifecycle.setIsForeground(false))],
        ['the subscription lapses', (app) => act(() => app.billing.setPro(false))],
    ])('stops the camera when %s', async (_, applyChange) => {
        const app = await renderSettings(PROXIMITY_ENABLED);
        expect(app.camera.getIsRunning()).toBe(true);
        await applyChange(app);
        expect(app.camera.getIsRunning()).toBe(false);
    });
});
