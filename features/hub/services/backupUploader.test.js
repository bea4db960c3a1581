import { createStore } from 'zustand';

import { ENERGY } from '../../../test/helpers/configFixtures';
import { installFakeHub } from '../../../test/helpers/hubFake';
import { HUB_URL, PAIRING, SAMPLE_TIME } from '../../../test/helpers/hubFixtures';
import { BACKUP_DEBOUNCE_MS, startBackupUploader } from './backupUploader';

const UPLOAD_OPERATION = 'POST /api/v1/panel/backups';
const DASHBOARDS = [{ ...ENERGY, createdAt: SAMPLE_TIME }];

async function startUploader({
    dashboards = DASHBOARDS,
    panelConnection = 'connected',
    hubState,
} = {}) {
    const hub = installFakeHub(hubState);
    const configStore = createStore(() => ({ config: { dashboards } }));
    const hubStore = {
        ...createStore(() => ({ panelConnection })),
        getAccess: () => ({ hubUrl: HUB_URL, token: PAIRING.token }),
    };
    const services = { configStore, debugLog: { logError: jest.fn() } };
    const stopUploader = startBackupUploader({ hubStore, services });
    await jest.advanceTimersByTimeAsync(100);
    return {
        hub,
        hubStore,
        stopUploader,
        setIdleSec: (idleSec) =>
            configStore.setState({ config: { dashboards, settings: { idleSec } } }),
        getUploadedIdleSecs: () =>
            hub.getRequests(UPLOAD_OPERATION).map(({ body }) => body.settings.idleSec),
    };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uploads the current setup at once', async () => {
    const { getUploadedIdleSecs } = await startUploader();

    expect(getUploadedIdleSecs()).toEqual([120]);
});

test('does not upload a setup without dashboards', async () => {
    const { hub, setIdleSec } = await startUploader({ dashboards: [] });

    setIdleSec(30);
    await jest.runAllTimersAsync();

    expect(hub.requests).toEqual([]);
});

test('uploads a burst of changes once', async () => {
    const { setIdleSec, getUploadedIdleSecs } = await startUploader();

    setIdleSec(30);
    await jest.advanceTimersByTimeAsync(BACKUP_DEBOUNCE_MS - 1);
    setIdleSec(60);
    await jest.runAllTimersAsync();

    expect(getUploadedIdleSecs()).toEqual([120, 60]);
});

test('skips a write that changes nothing', async () => {
    const { setIdleSec, getUploadedIdleSecs } = await startUploader();

    setIdleSec(120);
    await jest.runAllTimersAsync();

    expect(getUploadedIdleSecs()).toEqual([120]);
});

test('defers an upload until the panel is connected', async () => {
    const { hubStore, setIdleSec, getUploadedIdleSecs } = await startUploader({
        panelConnection: 'interrupted',
    });
    setIdleSec(30);
    await jest.runAllTimersAsync();

    hubStore.setState({ panelConnection: 'connected' });
    await jest.runAllTimersAsync();

    expect(getUploadedIdleSecs()).toEqual([30]);
});

test('uploads an unchanged file again after a reconnect', async () => {
    const { hubStore, getUploadedIdleSecs } = await startUploader();

    hubStore.setState({ panelConnection: 'interrupted' });
    hubStore.setState({ panelConnection: 'connected' });
    await jest.runAllTimersAsync();

    expect(getUploadedIdleSecs()).toHaveLength(2);
});

test('retries a failed upload', async () => {
    const errorCodes = { [UPLOAD_OPERATION]: 'service_unavailable' };
    const { hub } = await startUploader({ hubState: { errorCodes } });

    hub.errorCodes = {};
    await jest.runAllTimersAsync();

    expect(hub.backups).toHaveLength(1);
});

test('drops a pending upload when stopped', async () => {
    const { setIdleSec, stopUploader, getUploadedIdleSecs } = await startUploader();

    setIdleSec(30);
    stopUploader();
    await jest.runAllTimersAsync();

    expect(getUploadedIdleSecs()).toEqual([120]);
});
