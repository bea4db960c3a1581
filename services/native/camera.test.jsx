import { cameraFactory, deviceFactory } from '../../test/native/nativeCamera';
import { camera } from './camera';

test.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['not-determined', 'undetermined'],
])('getPermission maps %s to %s', async (status, permission) => {
    cameraFactory.cameraPermissionStatus = status;
    expect(await camera.getPermission()).toBe(permission);
});

test.each([
    [true, 'granted'],
    [false, 'denied'],
])('requestPermission maps the answer %s to %s', async (isGranted, permission) => {
    cameraFactory.requestCameraPermission.mockResolvedValueOnce(isGranted);
    expect(await camera.requestPermission()).toBe(permission);
});

test.each([
    ['front', true],
    ['back', false],
])('getHasFrontCamera with only a %s camera resolves %s', async (cameraPosition, expected) => {
    deviceFactory.getDefaultCamera.mockImplementationOnce((position) =>
        position === cameraPosition ? { position } : undefined,
    );
    expect(await camera.getHasFrontCamera()).toBe(expected);
});
