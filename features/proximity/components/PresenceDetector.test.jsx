import { act, render } from '@testing-library/react-native';

import StartupGate from '../../../components/StartupGate';
import ServicesProvider from '../../../services/ServicesProvider';
import { advanceTime, createTestServices } from '../../../test/helpers/renderApp';
import CameraProvider from './CameraProvider';
import PresenceDetector from './PresenceDetector';

async function renderDetector(permission = 'granted') {
    const services = createTestServices({ camera: { permission } });
    const reports = [];
    const { unmount } = await render(
        <ServicesProvider deviceServices={services}>
            <StartupGate>
                <CameraProvider>
                    <PresenceDetector
                        sensitivity="medium"
                        onPresenceChange={(isPresent) => reports.push(isPresent)}
                    />
                </CameraProvider>
            </StartupGate>
        </ServicesProvider>,
    );
    await advanceTime(100);
    return { ...services, reports, unmount };
}

async function measureRestartDelay(camera) {
    const failedAt = Date.now();
    await act(() => camera.emitError('Camera in use'));
    await act(() => jest.runOnlyPendingTimersAsync());
    expect(camera.getIsRunning()).toBe(true);
    return Date.now() - failedAt;
}

beforeEach(() => jest.useFakeTimers());

test.each(['denied', 'undetermined'])('does not run with the permission %s', async (permission) => {
    const { camera } = await renderDetector(permission);
    expect(camera.getIsRunning()).toBe(false);
});

test('reports changes only', async () => {
    const { camera, reports } = await renderDetector();
    for (const isFacePresent of [false, true, true, false, false, true]) {
        await act(() => camera.setIsFacePresent(isFacePresent));
    }
    expect(reports).toEqual([true, false, true]);
});

test('reports nothing when unmounted with no face in view', async () => {
    const { reports, unmount } = await renderDetector();
    await unmount();
    expect(reports).toEqual([]);
});

test('reports absence when unmounted with a face in view', async () => {
    const { camera, reports, unmount } = await renderDetector();
    await act(() => camera.setIsFacePresent(true));
    await unmount();
    expect(reports).toEqual([true, false]);
});

test('reports absence when the camera fails with a face in view', async () => {
    const { camera, reports } = await renderDetector();
    await act(() => camera.setIsFacePresent(true));
    await act(() => camera.emitError('Camera in use'));
    expect(reports).toEqual([true, false]);
});

test('does not report a face from before a revocation once permitted again', async () => {
    const { appLifecycle, camera, reports } = await renderDetector();
    await act(() => camera.setIsFacePresent(true));
    camera.setState({ permission: 'denied' });
    await act(async () => appLifecycle.setIsForeground(true));

    camera.setIsFacePresent(false);
    camera.setState({ permission: 'granted' });
    await act(async () => appLifecycle.setIsForeground(true));

    expect(camera.getIsRunning()).toBe(true);
    expect(reports).toEqual([true, false]);
});

test('logs a camera error', async () => {
    const { camera, storage } = await renderDetector();
    await act(() => camera.emitError('Camera in use'));
    await advanceTime(100);
    expect(JSON.parse(storage.items.get('duskpanel.debugLog'))).toMatchObject([
        { level: 'error', source: 'Camera', message: 'Camera in use' },
    ]);
});

test('doubles the restart delay after each consecutive error', async () => {
    const { camera } = await renderDetector();
    expect(await measureRestartDelay(camera)).toBe(2000);
    expect(await measureRestartDelay(camera)).toBe(4000);
});

test('resets the restart delay once a face is detected', async () => {
    const { camera } = await renderDetector();
    await measureRestartDelay(camera);
    await act(() => camera.setIsFacePresent(true));
    expect(await measureRestartDelay(camera)).toBe(2000);
});

test('does not restart after an error that a revocation caused', async () => {
    const { camera } = await renderDetector();
    camera.setState({ permission: 'denied' });
    await act(() => camera.emitError('Camera disabled by policy'));
    await advanceTime(10_000, 1000);
    expect(camera.getIsRunning()).toBe(false);
});
