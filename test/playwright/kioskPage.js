import { expect } from '@playwright/test';

/**
 * Shortens the app's timeouts of exactly `originalMs`. Unlike a fake clock, this leaves animation
 * frames and every other timer real.
 */
export function shortenTimeout(page, originalMs, shortenedMs) {
    return page.addInitScript(
        (delays) => {
            const { setTimeout } = window;
            window.setTimeout = (callback, delayMs, ...values) => {
                if (delayMs !== delays.originalMs) return setTimeout(callback, delayMs, ...values);
                return setTimeout(() => {
                    window.shortenedTimeoutFiredAt = performance.now();
                    callback(...values);
                }, delays.shortenedMs);
            };
        },
        { originalMs, shortenedMs },
    );
}

export function buildDashboards(urls) {
    return urls.map((url, index) => ({ id: `page-${index}`, name: `Page ${index}`, url }));
}

export function waitForOverlayOpacity(page, opacity) {
    return expect(page.getByTestId('dim-overlay')).toHaveCSS('opacity', String(opacity));
}

/** Waits until `pageCount` pages have loaded. */
export function waitForPages(page, pageCount = 1) {
    const uncoveredFrames = page.locator(
        '[data-testid=dashboard-layer] > :not([aria-hidden=true]) iframe',
    );
    return expect(uncoveredFrames).toHaveCount(pageCount);
}

export async function dragMouse(page, [startX, startY], [endX, endY]) {
    await page.mouse.move(startX, startY);
    await page.mouse.down();
    await page.mouse.move(endX, endY, { steps: 12 });
}
