import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { createFakeServices } from '../../dev/createFakeServices';
import { CONFIG_STORAGE_KEY } from '../../services/configStore';
import ServicesProvider from '../../services/ServicesProvider';
import { parseStoredConfig } from '../../utils/storedConfig';
import { buildStorageItems } from './configFixtures';
import { createFakeWebViews } from './fakeWebViews';

/** Long enough for the fake store to answer and for the first pages to load. */
export const STARTUP_MS = 1000;

/**
 * Advances the fake clock in steps of `stepMs`. React renders between steps, so a timer that an
 * effect starts is late by one step at most.
 */
export async function advanceTime(durationMs, stepMs = 100) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
        await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
    }
}

/** Returns fake device services, with the Jest web view's controls under `webViews`. */
export function createTestServices({ isPro = false, ...fakeOptions } = {}) {
    const webViews = createFakeWebViews();
    return {
        ...createFakeServices({ billing: { pro: isPro }, ...fakeOptions }),
        WebView: webViews.WebView,
        webViews,
    };
}

/** Renders the real routes on fake timers and fake services. */
export async function renderApp({
    route = '/',
    isPro = false,
    services = createTestServices({ isPro }),
    respond,
    startupMs = STARTUP_MS,
    ...storedState
} = {}) {
    for (const [key, value] of Object.entries(buildStorageItems({ isPro, ...storedState }))) {
        services.storage.items.set(key, value);
    }

    if (respond) services.webViews.setResponder(respond);

    let commitCount = 0;
    const countCommit = () => (commitCount += 1);
    const router = await renderRouter('./app', {
        initialUrl: route,
        wrapper: ({ children }) => (
            <Profiler id="app" onRender={countCommit}>
                <ServicesProvider deviceServices={services}>{children}</ServicesProvider>
            </Profiler>
        ),
    });
    await advanceTime(startupMs);

    return {
        ...services,
        services,
        getCommitCount: () => commitCount,
        getPathname: () => router.getPathname(),
        readLogMessages: () =>
            JSON.parse(services.storage.items.get('duskpanel.debugLog') ?? '[]').map(
                (entry) => entry.message,
            ),
        readStoredConfig: () =>
            parseStoredConfig(services.storage.items.get(CONFIG_STORAGE_KEY)).config,
        unmount: () => router.unmount(),
    };
}

/** Unmounts `app` and renders a new instance at `route`, with the same storage and keychain. */
export async function relaunchApp(app, route) {
    await app.unmount();
    return renderApp({ route, services: app.services });
}

/** Presses the control with this role and label, and lets the resulting navigation finish. */
export async function pressControl(role, name, container = screen) {
    await fireEvent.press(container.getByRole(role, { name }));
    await advanceTime(100);
}

export const pressButton = (name, container) => pressControl('button', name, container);

export function enterText(label, text) {
    return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Moves a slider by one step, as a screen reader does. */
export function adjustSlider(name, actionName) {
    const slider = screen.getByRole('adjustable', { name });
    return fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
}
