import { startHttpServer } from '../../../dev/startHttpServer';
import { createPublicApi } from './hubApi';
import { createHubClient } from './hubClient';

const servers = [];

async function startServer(status, body = '', headers = {}) {
    const requests = [];
    const server = await startHttpServer((request, response) => {
        requests.push(request);
        response.writeHead(status, headers).end(body);
    });
    servers.push(server);
    return { ...server, requests };
}

const listPanels = (access) => createHubClient(access)('get', '/api/v1/panels');

afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));

test('sends the bearer token below the path prefix', async () => {
    const { url, requests } = await startServer(200, '[]');

    await listPanels({ hubUrl: `${url}/duskpanel`, token: 'secret' });

    expect(requests[0].url).toBe('/duskpanel/api/v1/panels');
    expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('does not follow a redirect', async () => {
    const otherServer = await startServer(200, '[]');
    const { url } = await startServer(307, '', { Location: otherServer.url });

    await expect(listPanels({ hubUrl: url })).rejects.toMatchObject({ code: 'redirected' });
    expect(otherServer.requests).toHaveLength(0);
});

test('reports a token that the hub refuses', async () => {
    const { url } = await startServer(401, '{"code":"invalid_token","message":"Revoked."}');
    const onTokenRefused = jest.fn();

    await expect(listPanels({ hubUrl: url, onTokenRefused })).rejects.toThrow('Revoked.');
    expect(onTokenRefused).toHaveBeenCalledTimes(1);
});

test('does not classify a reverse proxy’s 401 as invalid_token', async () => {
    const { url } = await startServer(401, '<h1>Unauthorized</h1>');
    const onTokenRefused = jest.fn();

    await expect(listPanels({ hubUrl: url, onTokenRefused })).rejects.toThrow('401');
    expect(onTokenRefused).not.toHaveBeenCalled();
});

test('classifies a closed port as unreachable', async () => {
    const { url, stop } = await startServer(200);
    await stop();

    await expect(listPanels({ hubUrl: url })).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
    [200, '<!doctype html>', 'not_a_hub'],
    [200, '{"database":"ok"}', 'not_a_hub'],
    [200, '', 'not_a_hub'],
    [404, '{"message":"Not found"}', 'not_a_hub'],
    [404, '{"code":"not_found","message":"Unknown path."}', 'not_a_hub'],
    [502, 'Bad Gateway', 'unreachable'],
])('checkHealth classifies status %i with body %j as %s', async (status, body, expectedCode) => {
    const { url } = await startServer(status, body);

    await expect(createPublicApi(url).checkHealth()).rejects.toMatchObject({ code: expectedCode });
});
