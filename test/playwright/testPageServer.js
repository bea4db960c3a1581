import { readFileSync } from 'node:fs';

import { startHttpServer } from '../../dev/startHttpServer';
import { getMarkerColor } from './blankFrames';

const RELAY_SCRIPT = readFileSync(require.resolve('../../dev/preview/frameRelay.js'), 'utf8');

function renderPage(pageIndex, cardCount) {
    return `<!doctype html><script>${RELAY_SCRIPT}</script>
        <body style="margin: 60px; display: flex; flex-wrap: wrap; background: ${getMarkerColor(pageIndex)}">
        <script>
            for (let card = 0; card < ${cardCount}; card += 1) {
                const points = Array.from({ length: 100 }, (_, x) => [x, 20 + 15 * Math.sin(x + card)]);
                document.body.insertAdjacentHTML('beforeend', '<section><h4>Sensor ' + card +
                    '</h4><svg width="110" height="40"><polyline points="' + points + '"/></svg></section>');
            }
            document.body.getBoundingClientRect();
        </script>`;
}

/**
 * Serves pages of script-drawn chart cards on a marker colour. `setMode` takes ok, badGateway or
 * unresponsive. `requestTimes` has the `Date.now()` of each page request.
 */
export async function startTestPageServer() {
    const requestTimes = [];
    let mode = 'ok';

    const server = await startHttpServer((request, response) => {
        if (request.method === 'GET') requestTimes.push(Date.now());
        if (mode === 'unresponsive') return;
        const [pageIndex, cardCount] = request.url.slice(1).split('/').map(Number);
        response.writeHead(mode === 'ok' ? 200 : 502, {
            'Content-Type': 'text/html',
            'Cache-Control': 'no-store',
        });
        response.end(renderPage(pageIndex, cardCount));
    });

    return {
        ...server,
        requestTimes,
        getPageUrls: (pageCount, cardCount = 4) =>
            Array.from({ length: pageCount }, (_, index) => `${server.url}/${index}/${cardCount}`),
        setMode(nextMode) {
            mode = nextMode;
        },
    };
}
