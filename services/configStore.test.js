import { createFakeStorage } from '../dev/device.fake';
import { buildCycle, ENERGY, GREENHOUSE } from '../test/helpers/configFixtures';
import { createConfigStore } from './configStore';
import { createToasts } from './toasts';

async function loadStore(storage = createFakeStorage()) {
    const toasts = createToasts();
    const store = createConfigStore({ storage, toasts, debugLog: { logError: jest.fn() } });
    await store.loadConfig();
    return { storage, store, toasts, getConfig: () => store.getState().config };
}

async function loadStoreWithCycle() {
    const loaded = await loadStore();
    await loaded.store.saveDashboard(ENERGY);
    await loaded.store.saveDashboard(GREENHOUSE);
    await loaded.store.updateCycle(buildCycle([ENERGY, GREENHOUSE]));
    return loaded;
}

async function loadStoreWithFullDisk() {
    const loaded = await loadStore();
    jest.spyOn(loaded.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    return loaded;
}

test('a change survives a relaunch', async () => {
    const { storage, getConfig } = await loadStoreWithCycle();

    const relaunched = await loadStore(storage);

    expect(relaunched.getConfig()).toEqual(getConfig());
});

test('concurrent updates both apply', async () => {
    const { store, getConfig } = await loadStore();

    await Promise.all([
        store.updateSettings({ idleSec: 30 }),
        store.updateSettings({ fadeMs: 400 }),
    ]);

    expect(getConfig().settings).toMatchObject({ idleSec: 30, fadeMs: 400 });
});

test('a line break in a name is stored as a space', async () => {
    const { store, getConfig } = await loadStore();

    await store.saveDashboard({ ...ENERGY, name: 'Solar\r\nenergy\n' });

    expect(getConfig().dashboards[0].name).toBe('Solar energy');
});

test('deleting the active dashboard activates another', async () => {
    const { store, getConfig } = await loadStoreWithCycle();

    await store.deleteDashboard(ENERGY.id);

    expect(getConfig().settings.activeDashboardId).toBe(GREENHOUSE.id);
});

test('deleting a dashboard removes its cycle entry', async () => {
    const { store, getConfig } = await loadStoreWithCycle();

    await store.deleteDashboard(ENERGY.id);

    expect(getConfig().cycle.entries).toMatchObject([{ dashboardId: GREENHOUSE.id, order: 0 }]);
});

test('a failed write leaves the state unchanged', async () => {
    const { store, getConfig } = await loadStoreWithFullDisk();

    await expect(store.updateSettings({ idleSec: 30 })).resolves.toBe(false);

    expect(getConfig().settings.idleSec).toBe(120);
});

test('a failed write shows an error toast', async () => {
    const { store, toasts } = await loadStoreWithFullDisk();

    await store.updateSettings({ idleSec: 30 });

    expect(toasts.getState().toast).toEqual({
        message: expect.stringMatching(/Couldn’t save/),
        tone: 'error',
    });
});
