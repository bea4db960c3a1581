import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { cameraFactory, cameraSession } from './nativeCamera';
import { expoModules } from './nativeModules';
import { buildStorageItems, KITCHEN } from '../helpers/configFixtures';
import { advanceTime, STARTUP_MS } from '../helpers/renderApp';

// require.context exists only in Metro.
jest.mock('../../routeContext', () =>
    require('expo-router/testing-library').getMockContext('./app'),
);

const storage = jest.requireMock('@react-native-async-storage/async-storage');

let RootComponent;

async function launchApp(config) {
    await storage.multiSet(Object.entries(buildStorageItems({ config })));
    await render(<RootComponent />);
    await advanceTime(STARTUP_MS);
}

function launchKiosk(settings = {}) {
    return launchApp({
        dashboards: [KITCHEN],
        settings: { activeDashboardId: KITCHEN.id, ...settings },
    });
}

beforeAll(() => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
    RootComponent = getComponent();
});

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    return storage.clear();
});

test('a first launch shows Onboarding', async () => {
    await launchApp();
    expect(screen.getByRole('button', { name: /Custom URL/ })).toBeOnTheScreen();
});

test('a stored dashboard reaches the native web view', async () => {
    await launchKiosk();
    const webViews = screen.container.queryAll(({ type }) => type === 'RNCWebView');
    expect(webViews.map(({ props }) => props.newSource)).toEqual([{ uri: KITCHEN.url }]);
});

test('the Kiosk activates native keep-awake', async () => {
    await launchKiosk();
    expect(expoModules.ExpoKeepAwake.activate).toHaveBeenCalledWith('kiosk');
});

test('managed brightness reaches the native module', async () => {
    await launchKiosk({ managedBrightness: true, brightness: 0.8 });
    expect(expoModules.ExpoBrightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.8);
});

test.each([
    ['starts', true],
    ['does not start', false],
])('proximity %s the camera when the store reports pro: %s', async (name, pro) => {
    expoModules.ExpoStoreBilling.getEntitlementAsync.mockResolvedValueOnce({ pro });
    cameraFactory.cameraPermissionStatus = 'authorized';
    await launchKiosk({ proximityEnabled: true });
    expect(cameraSession.start).toHaveBeenCalledTimes(pro ? 1 : 0);
});
