const { startHttpServer } = require('../startHttpServer');
const { renderSamplePage } = require('./renderSamplePage');
const { SAMPLE_PAGES } = require('./samplePages');

/** Serves each sample page at /<name>, and the first at the root too. */
async function startSampleDashboards(listenOptions) {
    const requestedPaths = [];

    function handleRequest(request, response) {
        const pageName = new URL(request.url, 'http://localhost').pathname.slice(1) || 'home';
        if (!Object.hasOwn(SAMPLE_PAGES, pageName)) {
            response.writeHead(404, { 'Content-Type': 'text/plain' }).end('Not found');
            return;
        }
        if (request.method === 'GET') requestedPaths.push(request.url);
        response.writeHead(200, { 'Content-Type': 'text/html', 'Cache-Control': 'no-store' });
        response.end(renderSamplePage(SAMPLE_PAGES[pageName]));
    }

    return { ...(await startHttpServer(handleRequest, listenOptions)), requestedPaths };
}

module.exports = { startSampleDashboards };
