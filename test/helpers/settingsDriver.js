import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { KITCHEN } from './configFixtures';
import { advanceTime, createTestServices, renderApp } from './renderApp';

export const PROXIMITY_SWITCH_LABEL = 'Wake on approach';

/** Options of `renderSettings`. */
export const PROXIMITY_ENABLED = {
    settings: { proximityEnabled: true },
    camera: { permission: 'granted' },
};

// Wide enough that the size of the thumb is less than a step.
const SLIDER_WIDTH = 100_000;

/** Opens Settings, as a subscriber unless `isPro` is false. `camera` configures the fake camera. */
export async function renderSettings({ isPro = true, camera, ...config } = {}) {
    const app = await renderApp({
        route: '/settings',
        config: { dashboards: [KITCHEN], ...config },
        services: createTestServices({ isPro, camera }),
    });
    return { ...app, readSettings: () => app.readStoredConfig().settings };
}

export const getDashboardRow = ({ id }) => screen.getByTestId(`dashboard-${id}`);

/** Returns the overlay style of each dimming preview on the screen, from the top down. */
export function getPreviewStyles() {
    return screen
        .getAllByTestId('dimming-preview-overlay')
        .map((overlay) => getAnimatedStyle(overlay));
}

/** Drags a slider to `fraction` of its track, and returns a function that releases it. */
export async function dragSlider(name, fraction) {
    const layout = { width: SLIDER_WIDTH };
    await fireEvent(screen.getByRole('adjustable', { name }), 'layout', {
        nativeEvent: { layout },
    });
    await advanceTime(100);
    const gesture = createGestureController(`${name} drag`);
    const x = fraction * SLIDER_WIDTH;
    await act(() => {
        gesture.begin();
        gesture.activate();
        gesture.update({ x });
    });
    await advanceTime(100);

    return async function releaseSlider() {
        await act(() => gesture.end({ x }));
        await advanceTime(100);
    };
}
