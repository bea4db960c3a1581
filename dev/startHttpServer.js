const { once } = require('node:events');
const http = require('node:http');

/** Serves `handleRequest`, by default on a free loopback port. */
async function startHttpServer(handleRequest, { host = '127.0.0.1', port = 0 } = {}) {
    const server = http.createServer(handleRequest).listen(port, host);
    await once(server, 'listening');
    return {
        server,
        url: `http://${host}:${server.address().port}`,
        async stop() {
            const closed = new Promise((resolve) => server.close(resolve));
            server.closeAllConnections();
            await closed;
        },
    };
}

module.exports = { startHttpServer };
