const { defineConfig } = require('@playwright/test');

const { expect, reporter, timeout, use } = require('../../playwright.config');

// Apart from `npm test`, because `npm run dev` takes fixed ports and the development database.
module.exports = defineConfig({
    expect,
    reporter,
    timeout,
    use,
    outputDir: '../../test-results',
    webServer: {
        command: 'npm run dev',
        cwd: '../..',
        url: 'http://localhost:8081',
        gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
        stdout: 'pipe',
        timeout,
    },
});
