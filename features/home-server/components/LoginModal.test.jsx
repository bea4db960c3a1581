import { act, screen } from '@testing-library/react-native';

import { ENERGY } from '../../../test/helpers/configFixtures';
import {
    getLoginView,
    navigateLoginPage,
    renderWithHomeServer,
    requestCallbackUrl,
    startSignIn,
} from '../../../test/helpers/homeServerDriver';
import { HOME_SERVER_URL } from '../../../test/helpers/homeServerFixtures';
import { advanceTime, pressButton } from '../../../test/helpers/renderApp';
import { LOGIN_LOAD_TIMEOUT_MS } from './LoginModal';

async function openLoginPage({ pageResponse, ...options } = {}) {
    const app = await renderWithHomeServer({ route: '/home-server', ...options });
    if (pageResponse) app.webViews.setResponder(() => pageResponse);
    await startSignIn();
    return app;
}

test('the request has a same-origin client, a state and an S256 challenge', async () => {
    const app = await openLoginPage();
    expect(Object.fromEntries(new URL(getLoginView(app).getUrl()).searchParams)).toEqual({
        client_id: `${HOME_SERVER_URL}/duskpanel`,
        redirect_uri: `${HOME_SERVER_URL}/duskpanel/callback`,
        response_type: 'code',
        state: expect.stringMatching(/^\w{10,}$/),
        code_challenge: expect.stringMatching(/^[\w-]{43}$/),
        code_challenge_method: 'S256',
    });
});

test('the callback URL is never loaded', async () => {
    const app = await openLoginPage();
    expect(await navigateLoginPage(app, requestCallbackUrl(app))).toBe(false);
});

test('a callback that only onNavigationStateChange reports, twice, is exchanged once', async () => {
    const app = await openLoginPage();
    const url = requestCallbackUrl(app);
    const { onNavigationStateChange } = getLoginView(app).props;
    await act(() => [true, false].forEach((loading) => onNavigationStateChange({ url, loading })));
    await advanceTime(300);
    expect(app.homeServer.countRequests('/auth/token')).toBe(1);
    expect(app.homeServer.getRefreshTokens()).toHaveLength(1);
});

test('a callback with another state is not exchanged', async () => {
    const app = await openLoginPage();
    await navigateLoginPage(app, `${requestCallbackUrl(app)}x`);
    expect(app.homeServer.countRequests('/auth/token')).toBe(0);
    expect(screen.getByText(/didn’t belong to this sign-in/)).toBeOnTheScreen();
});

test('the header names the host that is showing', async () => {
    const app = await openLoginPage();
    await navigateLoginPage(app, 'https://sso.example.org/login');
    expect(screen.getByText('sso.example.org')).toBeOnTheScreen();
});

test('a link to another app is blocked', async () => {
    const app = await openLoginPage();
    expect(await navigateLoginPage(app, 'intent://scan/#Intent;end')).toBe(false);
});

test('Cancel returns to the server list', async () => {
    const app = await openLoginPage();
    await pressButton('Cancel');
    expect(getLoginView(app)).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

test.each([
    [{ failure: 'unreachable' }, /Couldn’t reach/],
    [{ failure: 'unresponsive' }, /isn’t ready/],
    [{ statusCode: 502 }, /isn’t ready/],
])('a login page with %j closes with an explanation', async (pageResponse, expectedText) => {
    const app = await openLoginPage({ pageResponse });
    await advanceTime(LOGIN_LOAD_TIMEOUT_MS, 5000);
    expect(getLoginView(app)).toBeUndefined();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an untouched login page outlasts the inactivity timeout', async () => {
    const app = await openLoginPage({
        isPro: true,
        config: { dashboards: [ENERGY] },
    });
    await advanceTime(180_000, 10_000);
    expect(getLoginView(app)).toBeDefined();
});
