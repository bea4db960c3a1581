import { act, screen, userEvent } from '@testing-library/react-native';

import {
    getLoginView,
    renderWithHomeServer,
    startSignIn,
} from '../../../test/helpers/homeServerDriver';
import { buildHomeService, HOME_SERVER_URL } from '../../../test/helpers/homeServerFixtures';
import { advanceTime, enterText, pressButton, pressControl } from '../../../test/helpers/renderApp';
import { SEARCH_DURATION_MS } from '../hooks/useServerDiscovery';
import { REQUEST_TIMEOUT_MS } from '../services/authApi';

const HOME = buildHomeService('Home', HOME_SERVER_URL);
const WORKSHOP = buildHomeService('Workshop', 'http://workshop.local:8123');

const renderScreen = (options) => renderWithHomeServer({ route: '/home-server', ...options });
const renderWithoutServers = () => renderScreen({ discovery: { services: [] } });

describe('discovery', () => {
    test('lists each uuid once and selects the first server', async () => {
        await renderScreen({
            discovery: { services: [HOME, WORKSHOP, { ...HOME, name: 'Home (2)' }] },
        });
        expect(screen.getAllByRole('radio')).toHaveLength(2);
        expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
    });

    test('reports an empty search after its duration', async () => {
        await renderWithoutServers();
        expect(screen.getByText('Searching…')).toBeOnTheScreen();
        await advanceTime(SEARCH_DURATION_MS, 1000);
        expect(screen.getByText('No server found')).toBeOnTheScreen();
    });

    test('searches again on request', async () => {
        const app = await renderWithoutServers();
        await advanceTime(SEARCH_DURATION_MS, 1000);
        app.discovery.setState({ services: [HOME] });
        await pressButton('Search again');
        await advanceTime(1000);
        expect(screen.getByRole('radio', { name: 'Home' })).toBeOnTheScreen();
    });

    test('offers only manual entry when access is denied', async () => {
        await renderScreen({ discovery: { access: 'denied', services: [HOME] } });
        expect(screen.queryByRole('radio')).toBeNull();
        expect(screen.getByLabelText('Address')).toBeOnTheScreen();
    });

    test('starts once access is granted in the system settings', async () => {
        const app = await renderScreen({ discovery: { access: 'denied', services: [HOME] } });
        await act(() => app.appLifecycle.setIsForeground(false));
        app.discovery.setState({ access: 'granted' });
        await act(() => app.appLifecycle.setIsForeground(true));
        await advanceTime(1000);
        expect(screen.getByRole('radio', { name: 'Home' })).toBeOnTheScreen();
    });

    test('keeps a typed address when a server appears', async () => {
        await renderScreen({ startupMs: 300 });
        await userEvent.type(screen.getByLabelText('Address'), 'cabin.local');
        await advanceTime(1000);
        expect(screen.getByRole('radio', { name: 'Home' })).not.toBeChecked();
        expect(screen.getByLabelText('Address')).toHaveDisplayValue('cabin.local');
    });
});

describe('manual entry', () => {
    test('finds the server at port 8123 when the address has no port', async () => {
        const app = await renderScreen();
        await pressButton('Enter an address');
        await enterText('Address', 'HomeAssistant.local');
        await startSignIn();
        expect(getLoginView(app)).toBeDefined();
    });

    test('names the cause of an invalid address', async () => {
        await renderWithoutServers();
        await enterText('Address', 'ha.local::8123');
        await startSignIn();
        expect(screen.getByText('Use one colon before the port number.')).toBeOnTheScreen();
    });
});

describe('server check', () => {
    test.each([
        ['closed', /Couldn’t reach this server. Check the address/],
        ['htmlPage', /isn’t Home Assistant/],
        ['badGateway', /isn’t ready/],
        ['banned', /ip_bans.yaml/],
        ['proxyMisconfigured', /trusted_proxies/],
    ])('explains the failure %s', async (failure, expectedText) => {
        await renderScreen({ failure });
        await startSignIn();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    test('is busy until a slow server times out', async () => {
        await renderScreen({ failure: 'slow' });
        await startSignIn();
        expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
        await advanceTime(REQUEST_TIMEOUT_MS, 1000);
        expect(screen.getByText(/Couldn’t reach/)).toBeOnTheScreen();
    });

    test('clears the failure when another server is selected', async () => {
        await renderScreen({ discovery: { services: [WORKSHOP, HOME] } });
        await startSignIn();
        await pressControl('radio', 'Home');
        expect(screen.queryByText(/Couldn’t reach/)).toBeNull();
    });

    test('offers a plain page when an HTTPS certificate may be untrusted', async () => {
        const app = await renderWithoutServers();
        await enterText('Address', 'https://homeassistant.local:8123');
        await startSignIn();
        expect(screen.getByText(/certificate that this device doesn’t trust/)).toBeOnTheScreen();
        await pressButton('Use it as a plain page');
        expect(app.getPathname()).toBe('/dashboard-editor');
    });

    test('carries the typed address over to the plain page editor', async () => {
        await renderWithoutServers();
        await enterText('Address', 'https://homeassistant.local:8123');
        await startSignIn();
        await pressButton('Use it as a plain page');
        expect(screen.getByLabelText('Address')).toHaveDisplayValue(
            'https://homeassistant.local:8123',
        );
    });
});
