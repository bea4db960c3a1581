import { screen } from '@testing-library/react-native';

import { buildCycle } from '../helpers/configFixtures';
import { completeSignIn, renderWithHomeServer } from '../helpers/homeServerDriver';
import {
    buildHomeDashboard,
    HOME_SERVER_URL,
    readStoredCredentials,
    TOKEN_PATTERN,
} from '../helpers/homeServerFixtures';
import { advanceTime, pressButton } from '../helpers/renderApp';

const MINUTE_MS = 60_000;
const FIVE_VIEWS = [0, 1, 2, 3, 4].map((index) =>
    buildHomeDashboard({ id: `view-${index}`, path: `/wall-panel/${index}` }),
);
const CYCLING_PANEL = {
    isPro: true,
    config: { dashboards: FIVE_VIEWS, cycle: buildCycle(FIVE_VIEWS) },
};

const renderPanel = (options) =>
    renderWithHomeServer({
        config: { dashboards: [buildHomeDashboard()] },
        credential: {},
        ...options,
    });

const advanceMinutes = (minuteCount) => advanceTime(minuteCount * MINUTE_MS, 5000);
const querySignInButton = () => screen.queryByRole('button', { name: 'Sign in again' });
const countConnectedViews = ({ homeServer }) =>
    FIVE_VIEWS.filter(({ url }) => homeServer.getFrontendState(url)?.isConnected).length;

test('check 11: a token 1 minute from expiry refreshes silently and the page stays signed in', async () => {
    const app = await renderPanel();
    // The first request, at launch, returns a token with a lifetime of 30 minutes.
    await advanceMinutes(29);
    expect(app.homeServer.countRequests('/auth/token')).toBe(2);

    await advanceMinutes(2);
    app.homeServer.closeSockets();
    await advanceTime(2000);

    expect(app.homeServer.getFrontendState()).toMatchObject({
        isConnected: true,
        connectionCount: 2,
    });
    expect(app.webViews.requestedUrls).toEqual([`${HOME_SERVER_URL}/?external_auth=1`]);
    expect(querySignInButton()).toBeNull();
});

test('a page that outlives its token reconnects with a new one', async () => {
    const { homeServer } = await renderPanel();
    await advanceMinutes(31);
    homeServer.closeSockets();
    await advanceTime(2000);
    expect(homeServer.getFrontendState()).toMatchObject({ isConnected: true, connectionCount: 2 });
    expect(homeServer.getFailedLoginCount()).toBe(0);
});

test('a token refresh causes no React commit', async () => {
    const app = await renderPanel();
    await advanceMinutes(24);
    const commitCount = app.getCommitCount();
    await advanceMinutes(2);
    expect(app.homeServer.countRequests('/auth/token')).toBe(2);
    expect(app.getCommitCount()).toBe(commitCount);
});

test('a launch before the server is up stays signed in and never sends the expired token', async () => {
    const { homeServer } = await renderPanel({
        credential: { lifetimeSec: -8 * 3600 },
        failure: 'closed',
    });
    await advanceMinutes(11);
    expect(querySignInButton()).toBeNull();

    homeServer.setFailure(null);
    await advanceTime(35_000, 1000);
    expect(homeServer.getFrontendState().isConnected).toBe(true);
    expect(homeServer.getFailedLoginCount()).toBe(0);
});

test('a lost connection shows the error card until the server returns', async () => {
    const { homeServer } = await renderPanel();
    homeServer.setFailure('closed');
    await advanceTime(35_000, 1000);
    expect(screen.getByRole('button', { name: /Retry/ })).toBeOnTheScreen();

    homeServer.setFailure(null);
    await advanceTime(35_000, 1000);
    expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
    expect(homeServer.getFrontendState().isConnected).toBe(true);
});

test('five preloaded dashboards of one server cause one refresh', async () => {
    const app = await renderPanel({ ...CYCLING_PANEL, credential: { lifetimeSec: 0 } });
    expect(countConnectedViews(app)).toBe(5);
    expect(app.homeServer.countRequests('/auth/token')).toBe(1);
});

test('a token that is revoked under five pages is sent once', async () => {
    const { homeServer } = await renderPanel(CYCLING_PANEL);
    homeServer.requests.length = 0;
    homeServer.revokeAllTokens();
    await advanceMinutes(30);
    expect(homeServer.countRequests('/auth/token')).toBe(1);
});

test('"Sign in again" after a refusal repairs every dashboard of the server', async () => {
    const app = await renderPanel(CYCLING_PANEL);
    app.homeServer.revokeAllTokens();
    await advanceTime(2000);
    await pressButton('Sign in again');
    await completeSignIn(app);
    await advanceTime(1000);
    expect(app.getPathname()).toBe('/');
    expect(countConnectedViews(app)).toBe(5);
});

test('one sign-in repairs imported dashboards that have no credential', async () => {
    const app = await renderPanel({ ...CYCLING_PANEL, credential: null });
    await pressButton('Sign in again');
    await completeSignIn(app);
    await advanceTime(1000);
    expect(countConnectedViews(app)).toBe(5);
});

test('a dashboard with the credentialRef of another origin asks for its own sign-in', async () => {
    const dashboards = [buildHomeDashboard({ url: 'http://nas.local:8123/' })];
    const app = await renderPanel({ config: { dashboards } });
    expect(querySignInButton()).toBeOnTheScreen();
    expect(app.homeServer.requests).toEqual([]);
});

test('no token reaches unencrypted storage, the debug log or a URL', async () => {
    const app = await renderWithHomeServer({ route: '/home-server' });
    await completeSignIn(app);
    await pressButton('Add dashboard');
    app.homeServer.revokeAllTokens();
    await advanceMinutes(1);

    expect(app.storage.items.get('duskpanel.debugLog')).toContain('refused');
    const urls = [...app.webViews.requestedUrls, ...app.homeServer.requests.map(({ url }) => url)];
    expect(JSON.stringify([...app.storage.items, urls])).not.toMatch(TOKEN_PATTERN);
    expect(JSON.stringify(readStoredCredentials(app))).toMatch(TOKEN_PATTERN);
});
