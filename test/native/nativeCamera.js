/* global jest */
// The native side of vision-camera and its face detector. Import this file before the adapters.
import { Platform } from 'react-native';

const createSubscription = () => ({ remove() {} });

export const cameraSession = {
    addOnErrorListener: jest.fn(createSubscription),
    configure: jest.fn(async (connections) => connections.map(() => ({ dispose() {} }))),
    start: jest.fn(),
    stop: jest.fn(),
};

export const deviceFactory = {
    addOnCameraDevicesChangedListener: createSubscription,
    cameraDevices: [],
    getDefaultCamera: jest.fn((position) => ({ position })),
};

let outputCallback = null;

function setOutputCallback(callback) {
    outputCallback = callback;
}

export const cameraFactory = {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
    createCameraSession: async () => cameraSession,
    createDeviceFactory: async () => deviceFactory,
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createObjectOutput: () => ({ setOnObjectsScannedCallback: setOutputCallback }),
    createFrameOutput: jest.fn(() => ({
        thread: { id: 'frames' },
        setOnFrameCallback: setOutputCallback,
        setOnFrameDroppedCallback() {},
    })),
};

export const detectFaces = jest.fn((frame, minFaceSize) =>
    frame.faceWidths.filter((width) => width >= minFaceSize),
);

export const disposeFrame = jest.fn();

/** Delivers one frame. Each face width is a fraction of the frame width. */
export function emitFrame(faceWidths) {
    if (Platform.OS === 'android') outputCallback({ faceWidths, dispose: disposeFrame });
    else outputCallback(faceWidths.map((width) => ({ type: 'face', boundingBox: { width } })));
}

const mockHybridObjects = {
    CameraFactory: cameraFactory,
    FaceDetectorFactory: {
        createFaceDetector: ({ minFaceSize }) => ({
            detectFaces: (frame) => detectFaces(frame, minFaceSize),
        }),
    },
    WorkletQueueFactory: { wrapThreadInQueue() {} },
};

jest.mock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: (name) => mockHybridObjects[name] ?? {} },
    getHostComponent: (name) => name,
}));

// The mock that react-native-worklets ships calls the runtime instead of the worklet.
jest.requireMock('react-native-worklets').scheduleOnRuntime = (runtime, worklet) => worklet();
