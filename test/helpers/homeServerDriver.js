import { act } from '@testing-library/react-native';

import testLogins from '../../dev/testLogins.json';
import { buildHomeService, HOME_SERVER_URL } from './homeServerFixtures';
import { mockHomeServer } from './homeServerMock';
import { advanceTime, createTestServices, pressButton, renderApp } from './renderApp';

/**
 * Renders the app beside a discoverable in-memory home server. With `credential`, the options of
 * `seedCredential`, the keychain holds a sign-in. `failure` is the server's state at launch.
 */
export async function renderWithHomeServer({
    isPro,
    discovery = { services: [buildHomeService('Home', HOME_SERVER_URL)] },
    credential,
    failure = null,
    ...appOptions
} = {}) {
    const services = createTestServices({ isPro, discovery });
    const homeServer = mockHomeServer(services);
    if (credential) homeServer.seedCredential(credential);
    homeServer.setFailure(failure);
    return { ...(await renderApp({ services, ...appOptions })), homeServer };
}

export const getLoginView = ({ webViews }) => webViews.getView(`${HOME_SERVER_URL}/auth/authorize`);

/** Submits the test login on the open login page, and returns the URL that it would go to. */
export function requestCallbackUrl(app) {
    function postJson(path, fields) {
        const request = {
            method: 'POST',
            url: HOME_SERVER_URL + path,
            body: JSON.stringify(fields),
        };
        return JSON.parse(app.homeServer.handleRequest(request).text);
    }
    const query = Object.fromEntries(new URL(getLoginView(app).props.source.uri).searchParams);
    const flow = postJson('/auth/login_flow', query);
    const { result: code } = postJson(`/auth/login_flow/${flow.flow_id}`, testLogins.homeAssistant);
    return `${query.redirect_uri}?code=${code}&state=${query.state}`;
}

/** Navigates the login page to `url`, and resolves whether the app allowed the load. */
export async function navigateLoginPage(app, url) {
    const isAllowed = await act(() => getLoginView(app).followLink(url));
    await advanceTime(300);
    return isAllowed;
}

/** Presses "Sign in" and waits for the login page or a failure. */
export async function startSignIn() {
    await pressButton('Sign in');
    await advanceTime(200);
}

export async function completeSignIn(app) {
    await startSignIn();
    await navigateLoginPage(app, requestCallbackUrl(app));
}
