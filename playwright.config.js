const { defineConfig } = require('@playwright/test');
const { execSync } = require('node:child_process');

const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

module.exports = defineConfig({
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    use: {
        actionTimeout: 20_000,
        viewport: { width: 1180, height: 820 },
        launchOptions: {
            executablePath,
            args: [
                '--font-render-hinting=none',
                // Sample data names hosts such as nas.local, which must never be resolved.
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
            ],
        },
    },
    projects: [
        { name: 'browser', testDir: 'test/browser' },
        { name: 'screenshots', testDir: 'test/screenshots' },
        { name: 'benchmarks', testDir: 'test/benchmarks' },
    ],
});
