import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
    createGestureController,
    getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ENERGY } from './configFixtures';
import { advanceTime, renderApp } from './renderApp';

const FRAME_MS = 16;

const getOverlay = () => screen.getByTestId('dim-overlay', { includeHiddenElements: true });

/** Renders the Kiosk with one dashboard and an idle timeout of 15 s. */
export function renderKiosk({ dashboard, settings, ...options } = {}) {
    const dashboards = [{ ...ENERGY, ...dashboard }];
    return renderApp({
        config: { dashboards, settings: { idleSec: 15, ...settings } },
        ...options,
    });
}

/** The library's gesture controller sends no touch events, so this calls the callback itself. */
export async function callTouchObserver(callbackName) {
    await act(() => getByGestureTestId('touch-observer').config[callbackName]());
    await advanceTime(FRAME_MS);
}

/** Puts a finger on the Kiosk, and returns a function that lifts it. */
export async function startTouch() {
    await callTouchObserver('onTouchesDown');
    return () => callTouchObserver('onFinalize');
}

export async function touchScreen() {
    const endTouch = await startTouch();
    await endTouch();
}

/** Runs a recognized gesture from start to end, with `event` as the payload of each step. */
export async function performGesture(gestureTestId, event) {
    const gesture = createGestureController(gestureTestId);
    await act(() => {
        gesture.begin(event);
        gesture.activate(event);
        gesture.end(event);
    });
    await advanceTime(FRAME_MS);
}

export async function openSettingsByGesture() {
    await performGesture('three-finger-long-press');
    await advanceTime(200);
}

export const getOverlayOpacity = () => getAnimatedStyle(getOverlay()).opacity;

export const getOverlayStyle = () => StyleSheet.flatten(getOverlay().props.style);

/** Returns the source of the page on screen, or null while a cover or another screen hides it. */
export const getVisibleDashboardUrl = () =>
    screen.queryByTestId('web-view')?.props.source.uri ?? null;
