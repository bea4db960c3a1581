import { screen } from '@testing-library/react-native';

import { ENERGY, HOMELAB, KITCHEN } from '../../../test/helpers/configFixtures';
import { buildExportFileText } from '../../../test/helpers/exportFileFixtures';
import { renderWithHomeServer } from '../../../test/helpers/homeServerDriver';
import { buildHomeDashboard } from '../../../test/helpers/homeServerFixtures';
import {
    advanceTime,
    createTestServices,
    pressButton,
    renderApp,
} from '../../../test/helpers/renderApp';
import { getDashboardRow } from '../../../test/helpers/settingsDriver';

const HOMELAB_WITH_LOGIN = { ...HOMELAB, url: 'http://viewer:hunter2@nas.local:3000/' };
const ENERGY_WITH_LOGIN = { ...ENERGY, url: 'http://viewer:secret@grafana.local/' };

function renderImport(services, config = { dashboards: [HOMELAB] }) {
    return renderApp({ route: '/import', config, services });
}

function reviewFile(fields, { isPro, config } = {}) {
    const services = createTestServices({ isPro });
    services.files.setPickedFile('setup.json', buildExportFileText(fields));
    return renderImport(services, config);
}

function pickFile(file) {
    const services = createTestServices();
    services.files.pickFile = async () => ({ name: 'setup.json', byteCount: 100, ...file });
    return renderImport(services);
}

describe('file selection', () => {
    test('a cancelled picker can be opened again', async () => {
        const app = await renderImport(createTestServices());
        app.files.setPickedFile('hallway.json', buildExportFileText());
        await pressButton('Choose a file');
        expect(screen.getByText('hallway.json')).toBeOnTheScreen();
    });

    test('an oversized file is refused without being read', async () => {
        const readText = jest.fn();
        await pickFile({ byteCount: 256_001, readText });
        expect(screen.getByText(/larger than 256 kB/)).toBeOnTheScreen();
        expect(readText).not.toHaveBeenCalled();
    });

    test('a read failure is reported', async () => {
        await pickFile({ readText: () => Promise.reject(new Error('No such file')) });
        expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
    });

    test('a file with an invalid field cannot be applied', async () => {
        await reviewFile({ settings: { idleSec: 5 } });
        expect(screen.getByText(/“Dim after”.*at least 15/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Apply this setup' })).toBeNull();
    });

    test('another file can be chosen after a refusal', async () => {
        const app = await reviewFile({ schemaVersion: 2 });
        app.files.setPickedFile('setup.json', buildExportFileText());
        await pressButton('Choose another file');
        expect(getDashboardRow(KITCHEN)).toBeOnTheScreen();
    });
});

describe('review', () => {
    test('lists added and removed dashboards without storing them', async () => {
        const app = await reviewFile({ dashboards: [KITCHEN] });
        expect(getDashboardRow(KITCHEN)).toHaveTextContent(/New/);
        expect(getDashboardRow(HOMELAB)).toHaveTextContent(/Removed/);
        expect(app.readStoredConfig().dashboards).toMatchObject([HOMELAB]);
    });

    test('shows both values of a changed setting', async () => {
        await reviewFile({ settings: { idleSec: 30 } });
        expect(screen.getByLabelText('Dim after: from 2 min to 30 s')).toBeOnTheScreen();
    });

    test('marks a setting that the free tier does not run', async () => {
        await reviewFile({ settings: { nightEnabled: true } });
        expect(screen.getByLabelText('Night mode: from Off to On, needs Pro')).toBeOnTheScreen();
    });

    test('names a script and shows its source', async () => {
        await reviewFile({ dashboards: [{ ...KITCHEN, injectScript: 'hideMenu();' }] });
        await pressButton('Script for Kitchen');
        expect(screen.getByText('hideMenu();')).toBeOnTheScreen();
    });

    test('marks the dashboards beyond the free tier as locked', async () => {
        await reviewFile({
            dashboards: [KITCHEN, ENERGY],
            settings: { activeDashboardId: ENERGY.id },
        });
        expect(getDashboardRow(KITCHEN)).toHaveTextContent(/Locked/);
        expect(getDashboardRow(ENERGY)).not.toHaveTextContent(/Locked/);
    });

    test('locks nothing for a subscriber', async () => {
        await reviewFile({ dashboards: [KITCHEN, ENERGY] }, { isPro: true });
        expect(getDashboardRow(ENERGY)).not.toHaveTextContent(/Locked/);
    });

    test.each([
        ['credentialRef', buildHomeDashboard().credentialRef],
        ['basicLoginRef', 'other-device'],
    ])('marks a dashboard whose %s is not in the keychain', async (field, reference) => {
        await reviewFile({ dashboards: [{ ...KITCHEN, [field]: reference }, ENERGY] });
        expect(getDashboardRow(KITCHEN)).toHaveTextContent(/Needs sign-in/);
        expect(getDashboardRow(ENERGY)).not.toHaveTextContent(/Needs sign-in/);
    });

    test('does not mark a dashboard of a home server that is signed in', async () => {
        const config = { dashboards: [buildHomeDashboard()] };
        const app = await renderWithHomeServer({ route: '/import', config, credential: {} });
        const hallway = buildHomeDashboard({ id: 'hallway', path: '/hallway' });
        app.files.setPickedFile('setup.json', buildExportFileText({ dashboards: [hallway] }));
        await pressButton('Choose a file');
        expect(getDashboardRow(hallway)).not.toHaveTextContent(/Needs sign-in/);
    });

    test('does not mark a dashboard whose address brings its login', async () => {
        await reviewFile({
            dashboards: [{ ...HOMELAB_WITH_LOGIN, basicLoginRef: 'other-device' }],
        });
        expect(getDashboardRow(HOMELAB)).not.toHaveTextContent(/Needs sign-in/);
    });
});

describe('apply', () => {
    test('stores the values that the free tier locks', async () => {
        const fields = { dashboards: [KITCHEN, ENERGY], settings: { nightEnabled: true } };
        const app = await reviewFile(fields);
        await pressButton('Apply this setup');
        expect(app.readStoredConfig()).toMatchObject(fields);
    });

    test('opens the Kiosk on a fresh installation', async () => {
        const app = await reviewFile({ dashboards: [ENERGY] }, { config: null });
        await pressButton('Apply this setup');
        await advanceTime(500);
        expect(app.getPathname()).toBe('/');
        expect(app.webViews.requestedUrls).toEqual([ENERGY.url]);
    });

    test('moves a login from the address to the keychain', async () => {
        const app = await reviewFile({ dashboards: [HOMELAB_WITH_LOGIN] });
        await pressButton('Apply this setup');
        await advanceTime(500);
        expect([...app.storage.items.values()].join()).not.toMatch('hunter2');
        expect(app.webViews.getView().props.basicAuthCredential).toEqual({
            host: 'nas.local',
            username: 'viewer',
            password: 'hunter2',
        });
    });

    test('keeps the current login when the file has an outdated basicLoginRef', async () => {
        const { files, secureStorage, services, unmount } = await reviewFile({
            dashboards: [HOMELAB_WITH_LOGIN],
        });
        await pressButton('Apply this setup');
        await unmount();

        const dashboards = [{ ...HOMELAB, basicLoginRef: 'outdated' }];
        files.setPickedFile('setup.json', buildExportFileText({ dashboards }));
        await renderImport(services, null);
        expect(getDashboardRow(HOMELAB)).not.toHaveTextContent(/Needs sign-in/);
        await pressButton('Apply this setup');
        expect([...secureStorage.items.values()].join()).toMatch('hunter2');
    });

    test('a storage failure leaves the configuration and the keychain unchanged', async () => {
        const app = await reviewFile({ dashboards: [ENERGY_WITH_LOGIN] });
        jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Storage full'));
        await pressButton('Apply this setup');
        expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
        expect(app.readStoredConfig().dashboards).toMatchObject([HOMELAB]);
        expect(app.secureStorage.items.size).toBe(0);
    });

    test('a keychain failure on the second login rolls back the first', async () => {
        const app = await reviewFile({ dashboards: [ENERGY_WITH_LOGIN, HOMELAB_WITH_LOGIN] });
        const { setItem } = app.secureStorage;
        jest.spyOn(app.secureStorage, 'setItem')
            .mockImplementationOnce(setItem)
            .mockRejectedValue(new Error('Keystore unavailable'));
        await pressButton('Apply this setup');
        expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
        expect(app.readStoredConfig().dashboards).toMatchObject([HOMELAB]);
        expect(app.secureStorage.items.size).toBe(0);
    });
});
