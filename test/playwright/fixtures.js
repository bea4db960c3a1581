import { test as baseTest } from '@playwright/test';
import serveFiles from 'serve-handler';

import { startSampleDashboards } from '../../dev/sample-dashboards/server';
import { startHttpServer } from '../../dev/startHttpServer';
import { buildStorageItems } from '../helpers/configFixtures';
import { captureScreenshots } from './captureScreenshots';
import { startTestPageServer } from './testPageServer';

export { expect } from '@playwright/test';

const PREVIEW_FILES = {
    public: 'dev/dist',
    rewrites: [{ source: '**', destination: '/index.html' }],
};

function seedPreview({ storageItems, fakeOptions }) {
    if (window.parent !== window) return;
    window.duskpanelFakeOptions = fakeOptions;
    // Seeding only an empty storage makes a page reload equivalent to a relaunch.
    if (localStorage.length === 0) Object.assign(localStorage, storageItems);
}

export const test = baseTest.extend({
    /** The exported preview. As `localhost` it gets another process than pages on 127.0.0.1. */
    previewUrl: [
        async ({}, provide) => {
            const preview = await startHttpServer((request, response) =>
                serveFiles(request, response, PREVIEW_FILES),
            );
            await provide(preview.url.replace('127.0.0.1', 'localhost'));
            await preview.stop();
        },
        { scope: 'worker' },
    ],

    sampleServer: async ({}, provide) => {
        const sampleServer = await startSampleDashboards();
        await provide(sampleServer);
        await sampleServer.stop();
    },

    pageServer: async ({}, provide) => {
        const pageServer = await startTestPageServer();
        await provide(pageServer);
        await pageServer.stop();
    },

    /** Opens the app with stored state. `fakes` are the options of `createFakeServices`. */
    openApp: async ({ page: defaultPage, previewUrl }, provide) => {
        await provide(async (options = {}) => {
            const { page = defaultPage, route = '/', isPro = false, fakes, ...stored } = options;
            await page.addInitScript(seedPreview, {
                storageItems: {
                    ...buildStorageItems({ isPro, ...stored }),
                    ...stored.storageItems,
                },
                fakeOptions: { billing: { pro: isPro }, ...fakes },
            });
            await page.goto(previewUrl + route);
        });
    },

    captureScreen: async ({ page }, provide) => {
        await provide((name, options) => captureScreenshots(page, name, options));
    },
});
