const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const { renderSamplePage } = require('../../../dev/sample-dashboards/renderSamplePage');
const { SAMPLE_PAGES } = require('../../../dev/sample-dashboards/samplePages');

const readSource = (relativePath) => readFileSync(join(__dirname, relativePath), 'utf8');

const PAGES_BY_PANEL = new Map([
    ['', SAMPLE_PAGES.home],
    ['wall-panel', SAMPLE_PAGES.home],
    ['solar-power', SAMPLE_PAGES.energy],
    ['garden-beds', SAMPLE_PAGES.greenhouse],
]);

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Log in</title>
    <script>${readSource('../../../dev/preview/frameRelay.js')}</script>
    <style>${readSource('login.css')}</style>
</head>
<body>
    <form>
        <h1>Fake Home Assistant</h1>
        <p>The login is in <b>dev/testLogins.json</b>.</p>
        <label>Username <input name="username" autocapitalize="none"></label>
        <label>Password <input name="password" type="password"></label>
        <p role="alert"></p>
        <button>Log in</button>
    </form>
    <script>${readSource('login.js')}</script>
</body>
</html>`;

const FRONTEND_MARKUP = `
    <nav aria-label="Sidebar" style="position: fixed; inset: 0 auto 0 0; width: 256px; background: var(--card)"></nav>
    <p role="status" style="position: fixed; inset: 0; padding: 40vh 24px; text-align: center; background: var(--page)">
        Waiting for the app to sign in…
    </p>
    <script>
        function renderFrontend({ isConnected, isSidebarHidden }) {
            document.querySelector('[role=status]').hidden = isConnected;
            document.querySelector('nav').hidden = isSidebarHidden;
        }
        ${readSource('frontend.js')}
    </script>`;

/** Returns the HTML at `path`, or null. */
function renderPage(path) {
    if (path === '/auth/authorize') return LOGIN_PAGE;
    const samplePage = PAGES_BY_PANEL.get(path.split('/')[1]);
    if (!samplePage) return null;
    return renderSamplePage(samplePage).replace('</body>', (endTag) => FRONTEND_MARKUP + endTag);
}

module.exports = { renderPage };
