import { render, screen } from '@testing-library/react-native';

import {
    cameraFactory,
    cameraSession,
    detectFaces,
    disposeFrame,
    emitFrame,
} from '../../test/native/nativeCamera';
import { describeOnPlatform } from '../../test/native/platforms';
import FaceDetector from './FaceDetector';

const onFacePresenceChange = jest.fn();
const onError = jest.fn();
const props = { minFaceSize: 0.2, onFacePresenceChange, onError };

async function streamFrames(faceWidths, { frameCount = 1, intervalMs = 500 } = {}) {
    for (let index = 0; index < frameCount; index += 1) {
        emitFrame(faceWidths);
        await jest.advanceTimersByTimeAsync(intervalMs);
    }
}

beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    await render(<FaceDetector {...props} />);
});

test('starts the front camera at 2 fps with one output', () => {
    expect(cameraSession.configure.mock.lastCall[0]).toMatchObject([
        { input: 'front', outputs: [{}], constraints: expect.arrayContaining([{ fps: 2 }]) },
    ]);
    expect(cameraSession.start).toHaveBeenCalledTimes(1);
});

test('reports a face that stays in view once', async () => {
    await streamFrames([0.3], { frameCount: 10 });
    expect(onFacePresenceChange.mock.calls).toEqual([[true]]);
});

test('ignores a face smaller than minFaceSize', async () => {
    await streamFrames([0.1]);
    expect(onFacePresenceChange).not.toHaveBeenCalled();
});

test('applies a new minFaceSize to the running session', async () => {
    await screen.rerender(<FaceDetector {...props} minFaceSize={0.1} />);
    await streamFrames([0.1]);
    expect(onFacePresenceChange.mock.calls).toEqual([[true]]);
    expect(cameraSession.configure).toHaveBeenCalledTimes(1);
});

test('reports a face that leaves and returns', async () => {
    await streamFrames([0.3]);
    await streamFrames([], { frameCount: 3 });
    await streamFrames([0.3]);
    expect(onFacePresenceChange.mock.calls).toEqual([[true], [false], [true]]);
});

test('reports no absence for one frame without a face', async () => {
    for (const faceWidths of [[0.3], [], [0.3]]) await streamFrames(faceWidths);
    expect(onFacePresenceChange.mock.calls).toEqual([[true]]);
});

test('reports absence when frames stop arriving', async () => {
    await streamFrames([0.3], { intervalMs: 1500 });
    expect(onFacePresenceChange.mock.calls).toEqual([[true], [false]]);
});

test('releases the camera on unmount', async () => {
    await screen.unmount();
    expect(cameraSession.configure).toHaveBeenLastCalledWith([]);
});

test('ignores a frame that arrives after unmount', async () => {
    await screen.unmount();
    await streamFrames([0.3]);
    expect(onFacePresenceChange).not.toHaveBeenCalled();
});

test('reports a session error', () => {
    const error = new Error('camera in use');
    const [errorListener] = cameraSession.addOnErrorListener.mock.lastCall;
    errorListener(error);
    expect(onError).toHaveBeenCalledWith(error);
});

describeOnPlatform('android', () => {
    test('requests VGA frames in YUV', () => {
        expect(cameraFactory.createFrameOutput.mock.lastCall[0]).toMatchObject({
            targetResolution: { width: 480, height: 640 },
            pixelFormat: 'yuv',
        });
    });

    test('analyses 2 frames per second of a 20 fps stream', async () => {
        await streamFrames([], { frameCount: 20, intervalMs: 50 });
        expect(detectFaces).toHaveBeenCalledTimes(2);
    });

    test('disposes of analysed and dropped frames', async () => {
        await streamFrames([], { frameCount: 20, intervalMs: 50 });
        expect(disposeFrame).toHaveBeenCalledTimes(20);
    });

    test('reports a detector error', async () => {
        detectFaces.mockImplementationOnce(() => {
            throw new Error('model not loaded');
        });
        await streamFrames([]);
        expect(onError).toHaveBeenCalledWith(new Error('Face detection failed: model not loaded'));
    });
});
