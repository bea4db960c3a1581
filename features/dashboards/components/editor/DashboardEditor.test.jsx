import { fireEvent, screen } from '@testing-library/react-native';

import { TEMPLATES } from '../../../../constants/templates';
import { CONFIG_STORAGE_KEY } from '../../../../services/configStore';
import { ENERGY } from '../../../../test/helpers/configFixtures';
import {
    advanceTime,
    enterText,
    pressButton,
    pressControl,
    renderApp,
} from '../../../../test/helpers/renderApp';

const openTemplate = (templateId) =>
    renderApp({ route: `/dashboard-editor?templateId=${templateId}`, config: {} });

describe('address', () => {
    test.each([
        ['http://nas:8039/', 'http://nas:8039/'],
        ['Https://Home.example/Path', 'https://home.example/Path'],
        [' grafana.local:3000 ', 'http://grafana.local:3000/'],
        ['https://my_home.example.org', 'https://my_home.example.org/'],
    ])('"%s" is stored as %s', async (addressText, url) => {
        const app = await openTemplate('custom');

        await enterText('Address', addressText);
        await pressButton('Save');

        expect(app.readStoredConfig().dashboards).toMatchObject([{ url }]);
    });

    test.each([
        ['http://ha.local::8123', /Use one colon before the port number/],
        ['ftp://nas', /Only addresses that start with http/],
        ['javascript:alert(1)', /Only addresses that start with http/],
        ['', /Enter an address/],
    ])('"%s" is refused with its cause', async (addressText, expectedError) => {
        const app = await openTemplate('custom');

        await enterText('Address', addressText);
        await pressButton('Save');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
        expect(app.readStoredConfig().dashboards).toEqual([]);
    });

    test('is first validated on blur', async () => {
        await openTemplate('custom');
        await enterText('Address', 'http:/');
        expect(screen.queryByRole('alert')).toBeNull();

        await fireEvent(screen.getByLabelText('Address'), 'blur');

        expect(screen.getByRole('alert')).toBeOnTheScreen();
    });

    test('loses its error once it is corrected', async () => {
        await openTemplate('custom');
        await pressButton('Save');

        await enterText('Address', 'nas');

        expect(screen.queryByRole('alert')).toBeNull();
    });

    test('shows the completed form when it differs', async () => {
        await openTemplate('dash5');

        await enterText('Address', 'nodered.local');

        expect(screen.getByText('Opens http://nodered.local:1880/dashboard')).toBeOnTheScreen();
    });

    test('shows no completed form when it opens as typed', async () => {
        await openTemplate('dash1');

        await enterText('Address', 'https://home.example.org');

        expect(screen.queryByText(/^Opens/)).toBeNull();
    });

    test('is unchanged by a later save', async () => {
        const route = '/dashboard-editor?dashboardId=energy';
        const app = await renderApp({ route, config: { dashboards: [ENERGY] } });

        await enterText('Name', ' Solar ');
        await pressButton('Save');

        expect(app.readStoredConfig().dashboards).toMatchObject([{ ...ENERGY, name: 'Solar' }]);
    });
});

describe('template', () => {
    test('prefills everything except the idle override', async () => {
        const app = await openTemplate('dash4');

        await enterText('Address', 'nas');
        await pressButton('Save');

        expect(app.readStoredConfig().dashboards[0]).toMatchObject({
            templateId: 'dash4',
            name: 'Glance',
            url: 'http://nas:8080/',
            reloadIntervalSec: 600,
            injectScript: TEMPLATES.dash4.injectScript,
            idleSecondsOverride: null,
        });
    });

    test('can be changed without overwriting typed values', async () => {
        const app = await openTemplate('dash4');
        await enterText('Name', 'Links');
        await enterText('Address', 'nas');

        await pressButton('Glance');
        await pressControl('radio', 'Dashy');
        await pressButton('Save');

        expect(app.readStoredConfig().dashboards).toMatchObject([
            {
                templateId: 'dash3',
                name: 'Links',
                url: 'http://nas:4000/',
                reloadIntervalSec: 1800,
            },
        ]);
    });

    test('falls back to Custom URL for an unknown templateId', async () => {
        await openTemplate('constructor');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('My dashboard');
    });
});

describe('leaving', () => {
    test('needs no confirmation without edits', async () => {
        const app = await openTemplate('graphs');

        await pressButton('Back');

        expect(app.getPathname()).toBe('/');
    });

    test('keeps the edits after "Keep editing"', async () => {
        await openTemplate('graphs');
        await enterText('Address', 'nas');

        await pressButton('Back');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Address')).toHaveDisplayValue('nas');
    });

    test('stores nothing after "Discard"', async () => {
        const app = await openTemplate('graphs');
        await enterText('Address', 'nas');

        await pressButton('Back');
        await pressButton('Discard');

        expect(app.getPathname()).toBe('/');
        expect(app.readStoredConfig().dashboards).toEqual([]);
    });
});

describe('saving', () => {
    test('can be repeated after a failed write with nothing lost', async () => {
        const app = await openTemplate('custom');
        await enterText('Address', 'nas');
        jest.spyOn(app.storage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));
        await pressButton('Save');
        expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();

        await pressButton('Save');

        expect(app.readStoredConfig().dashboards).toMatchObject([{ url: 'http://nas/' }]);
    });

    test('ignores a second press during a slow write', async () => {
        const app = await openTemplate('custom');
        await enterText('Address', 'nas');
        const { setItem } = app.storage;
        app.storage.setItem = jest.fn(
            (key, value) =>
                new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 500)),
        );

        await pressButton('Save');
        await pressButton('Save');
        await advanceTime(1500);

        const writtenKeys = app.storage.setItem.mock.calls.map(([key]) => key);
        expect(writtenKeys.filter((key) => key === CONFIG_STORAGE_KEY)).toHaveLength(1);
    });
});
