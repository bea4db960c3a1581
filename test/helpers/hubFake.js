import { io } from 'socket.io-client';

import { parseRequest } from './hubContract';
import { createFakeOperations } from './hubFakeOperations';
import { createFakeSocket } from './hubFakeSocket';
import * as fixtures from './hubFixtures';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const TOKEN_KINDS = {
    [fixtures.SESSION.token]: 'sessionToken',
    [fixtures.PAIRING.token]: 'panelToken',
};

function waitForAbort(signal) {
    return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
}

/**
 * Replaces `fetch` and Socket.IO with a hub in memory, and returns its mutable state. Traffic that
 * server/openapi.json does not describe fails the test.
 *
 * `availability` is up, down or unresponsive. `errorCodes` makes the named operations fail.
 */
export function installFakeHub(initialState) {
    const sockets = [];
    const hub = {
        availability: 'up',
        responseDelayMs: 0,
        errorCodes: {},
        password: fixtures.OWNER_LOGIN.password,
        ownPanelName: fixtures.PAIRING.name,
        panels: [fixtures.KITCHEN_PANEL, fixtures.HALLWAY_PANEL, fixtures.GARAGE_PANEL],
        activity: [],
        apiTokens: [],
        backups: [],
        revokedTokens: new Set(),
        requests: [],
        socketEvents: [],
        connectTimes: [],
        ...initialState,

        getRequests: (name) => hub.requests.filter((request) => request.name === name),
        getPayloads: (name) =>
            hub.socketEvents
                .filter(({ eventName }) => eventName === name)
                .map(({ payload }) => payload),
        getConnection: (namespace) =>
            sockets.find((socket) => socket.connected && socket.hubSide.namespace === namespace)
                ?.hubSide,
    };
    const operations = createFakeOperations(hub);

    function runOperation(request, token) {
        const isTokenValid =
            request.tokenKinds.includes(TOKEN_KINDS[token]) && !hub.revokedTokens.has(token);
        if (request.tokenKinds.length > 0 && !isTokenValid) return { errorCode: 'invalid_token' };
        const errorCode = hub.errorCodes[request.name];
        return errorCode ? { errorCode } : operations[request.name](request);
    }

    function createResponse(request, token) {
        const body = runOperation(request, token);
        if (body?.errorCode) {
            const errorText = JSON.stringify({ code: body.errorCode, message: body.errorCode });
            return new Response(errorText, { status: request.errorStatuses[body.errorCode] });
        }
        request.assertResponseBody(body);
        return new Response(JSON.stringify(body), { status: request.successStatus });
    }

    // The app reports a rejected fetch as an outage, so a violation must also reach the console.
    function reportViolations(runCheck) {
        try {
            return runCheck();
        } catch (error) {
            console.error(error.message);
            throw error;
        }
    }

    globalThis.fetch = async (fetchRequest) => {
        const { method, url, headers, signal } = fetchRequest;
        const bodyText = await fetchRequest.text();
        const request = reportViolations(() => parseRequest({ method, url, bodyText }));
        const token = headers.get('Authorization')?.replace('Bearer ', '');
        hub.requests.push({ ...request, url, token });

        if (hub.availability === 'down') throw new TypeError('Network request failed');
        if (hub.availability === 'unresponsive') return waitForAbort(signal);
        const response = reportViolations(() => createResponse(request, token));
        return new Promise((resolve) => setTimeout(resolve, hub.responseDelayMs, response));
    };
    io.mockImplementation((url, options) => {
        sockets.push(createFakeSocket(url, options, hub));
        return sockets.at(-1);
    });
    return hub;
}
