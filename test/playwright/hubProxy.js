import { request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

import { startHttpServer } from '../../dev/startHttpServer';

const PATH_PREFIX = '/duskpanel';

// `pipeline` destroys both streams on an error, which is all that a proxy has to do.
const ignoreError = () => {};

/** A reverse proxy that serves the hub below a path prefix, and can simulate its outage. */
export async function startHubProxy(hubUrl) {
    const { hostname, port } = new URL(hubUrl);
    const sockets = new Set();
    let availability = 'up';

    /** Returns the path to forward `request` to, or null when it is dropped or left unanswered. */
    function routeRequest(request) {
        if (availability === 'unresponsive') return null;
        if (availability === 'up' && request.url.startsWith(`${PATH_PREFIX}/`)) {
            return request.url.slice(PATH_PREFIX.length);
        }
        request.socket.destroy();
        return null;
    }

    const proxy = await startHttpServer((request, response) => {
        const path = routeRequest(request);
        if (!path) return;
        const { method, headers } = request;
        const hubRequest = sendRequest(
            { hostname, port, path, method, headers, agent: false },
            (hubResponse) => {
                // `pipeline` throws when an outage has already destroyed its destination.
                if (response.destroyed) {
                    hubResponse.resume();
                    return;
                }
                response.writeHead(hubResponse.statusCode, hubResponse.headers);
                pipeline(hubResponse, response, ignoreError);
            },
        );
        pipeline(request, hubRequest, ignoreError);
    });
    proxy.server.on('upgrade', (request, socket) => {
        const path = routeRequest(request);
        if (!path) return;
        const headerLines = Object.entries(request.headers).map((header) => header.join(': '));
        const hubSocket = connect(port, hostname);
        hubSocket.write([`GET ${path} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
        pipeline(socket, hubSocket, socket, ignoreError);
    });
    proxy.server.on('connection', (socket) => sockets.add(socket.on('error', ignoreError)));

    /** Drops every open connection. `nextAvailability` is up, down or unresponsive. */
    function setAvailability(nextAvailability) {
        availability = nextAvailability;
        sockets.forEach((socket) => socket.destroy());
        sockets.clear();
    }

    return {
        url: proxy.url + PATH_PREFIX,
        setAvailability,
        stop() {
            setAvailability('down');
            return proxy.stop();
        },
    };
}
