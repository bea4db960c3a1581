import { startHttpServer } from '../../../dev/startHttpServer';
import { issueCredential } from '../../../test/helpers/homeServerFixtures';
import { startHomeServer } from '../../../test/home-server/startHomeServer';
import { findServer, refreshCredential } from './authApi';

let homeServer;
let otherServer;

beforeEach(async () => {
    homeServer = await startHomeServer();
    otherServer = null;
});

afterEach(() => Promise.all([homeServer.stop(), otherServer?.stop()]));

async function startOtherServer(handleRequest) {
    otherServer = await startHttpServer(handleRequest);
    return otherServer.url;
}

const redirectToHomeServer = (request, response) =>
    response.writeHead(308, { Location: homeServer.url + request.url }).end();

describe('findServer', () => {
    test('requests only /auth/providers', async () => {
        await expect(findServer([homeServer.url])).resolves.toBe(homeServer.url);
        expect(homeServer.requests.map(({ path }) => path)).toEqual(['/auth/providers']);
    });

    test.each([
        ['closed', 'unreachable'],
        ['badGateway', 'unavailable'],
        ['banned', 'banned'],
        ['proxyMisconfigured', 'proxyMisconfigured'],
        ['gatewayForbidden', 'notHomeAssistant'],
        ['htmlPage', 'notHomeAssistant'],
        ['notFound', 'notHomeAssistant'],
    ])('reports the failure %s as %s', async (failure, code) => {
        homeServer.setFailure(failure);
        await expect(findServer([homeServer.url])).rejects.toMatchObject({ code });
    });

    test('resolves the origin that a redirect leads to', async () => {
        const redirectingUrl = await startOtherServer(redirectToHomeServer);
        await expect(findServer([redirectingUrl])).resolves.toBe(homeServer.url);
    });

    test('skips a candidate that is another product', async () => {
        const otherUrl = await startOtherServer((request, response) => response.end('<html>'));
        await expect(findServer([otherUrl, homeServer.url])).resolves.toBe(homeServer.url);
    });

    test('prefers the error of a candidate that answered', async () => {
        const closedUrl = await startOtherServer((request, response) => response.destroy());
        homeServer.setFailure('banned');
        await expect(findServer([closedUrl, homeServer.url])).rejects.toMatchObject({
            code: 'banned',
        });
    });
});

describe('refreshCredential', () => {
    test('keeps the refresh token when the response has none', async () => {
        const credential = issueCredential(homeServer);
        const { accessToken, refreshToken } = await refreshCredential(credential);
        expect(accessToken).not.toBe(credential.accessToken);
        expect(refreshToken).toBe(credential.refreshToken);
    });

    test('takes a rotated refresh token', async () => {
        const tokens = { access_token: 'new', expires_in: 1800, refresh_token: 'rotated' };
        const serverUrl = await startOtherServer((request, response) =>
            response.end(JSON.stringify(tokens)),
        );
        const credential = await refreshCredential({ ...issueCredential(homeServer), serverUrl });
        expect(credential.refreshToken).toBe('rotated');
    });

    test('does not follow a redirect with the refresh token', async () => {
        const serverUrl = await startOtherServer(redirectToHomeServer);
        const refresh = refreshCredential({ ...issueCredential(homeServer), serverUrl });
        await expect(refresh).rejects.toMatchObject({ code: 'unavailable' });
        expect(homeServer.requests).toEqual([]);
    });
});
