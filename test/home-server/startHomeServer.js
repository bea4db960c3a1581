const { text: readText } = require('node:stream/consumers');
const { WebSocketServer } = require('ws');

const { startHttpServer } = require('../../dev/startHttpServer');
const { createHomeServer } = require('./createHomeServer');
const { renderPage } = require('./pages/renderPage');

const CONTENT_TYPES_BY_FIRST_CHARACTER = { '{': 'application/json', '<': 'text/html' };

/** Serves createHomeServer over HTTP and WebSocket, and adds `url` and `stop` to its controls. */
async function startHomeServer({ tokenLifetimeSec, ...listenOptions } = {}) {
    const homeServer = createHomeServer({ tokenLifetimeSec, renderPage });

    async function serveRequest(request, response) {
        const body = await readText(request);
        if (homeServer.getFailure() === 'slow') return;
        if (homeServer.getFailure() === 'closed') {
            response.destroy();
            return;
        }
        const { method } = request;
        const { status, text } = homeServer.handleRequest({ method, url: url + request.url, body });
        response.writeHead(status, {
            // The preview calls from another origin and shows the pages in a frame.
            'Access-Control-Allow-Origin': '*',
            'Cache-Control': 'no-store',
            'Content-Type': CONTENT_TYPES_BY_FIRST_CHARACTER[text[0]] ?? 'text/plain',
        });
        response.end(text);
    }

    const { server, url, stop } = await startHttpServer((request, response) => {
        serveRequest(request, response).catch((error) =>
            response.writeHead(500).end(error.message),
        );
    }, listenOptions);

    const webSocketServer = new WebSocketServer({
        server,
        path: '/api/websocket',
        verifyClient: () => homeServer.getFailure() === null,
    });
    webSocketServer.on('connection', (socket) => {
        const { handleText, handleClose } = homeServer.acceptSocket(socket);
        socket.on('message', handleText).on('close', handleClose);
    });

    return {
        ...homeServer,
        url,
        stop() {
            webSocketServer.clients.forEach((socket) => socket.terminate());
            return stop();
        },
    };
}

module.exports = { startHomeServer };
