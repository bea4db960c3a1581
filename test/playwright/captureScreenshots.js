const SCREEN_SIZES = {
    'small-phone': { width: 360, height: 640 },
    phone: { width: 390, height: 844 },
    'phone-landscape': { width: 844, height: 390 },
    'tablet-portrait': { width: 820, height: 1180 },
    tablet: { width: 1180, height: 820 },
    'small-phone-large-text': { width: 360, height: 640, textScale: 1.3 },
    'tablet-large-text': { width: 1180, height: 820, textScale: 1.3 },
};
const ENTER_ANIMATION_MS = 400;
const RELAYOUT_MS = 120;

const sizeNames = process.env.SCREEN_SIZES?.split(',') ?? Object.keys(SCREEN_SIZES);

/** Runs in the page. A browser has no system text size, so this scales text as a phone would. */
function scaleText(textScale) {
    const animations = [...document.querySelectorAll('[dir=auto], input, textarea')]
        .map((element) => {
            const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontFamily, fontSize, lineHeight };
        })
        .filter(({ fontFamily }) => !/feather/i.test(fontFamily))
        .map(({ element, fontSize, lineHeight }) => {
            const scaleLength = (length) => length.replace(/[\d.]+/, (size) => size * textScale);
            const style = { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
            return element.animate([style], { fill: 'forwards' });
        });
    window.restoreTextScale = () => animations.forEach((animation) => animation.cancel());
}

/**
 * Saves the current state as screenshots/<name>.<size>.png at each size that SCREEN_SIZES lists.
 * `scrollTarget` is a locator to bring into view first, and `settleMs` allows for a late layout.
 */
export async function captureScreenshots(page, name, { scrollTarget, settleMs = 0 } = {}) {
    const originalViewport = page.viewportSize();
    await page.waitForTimeout(ENTER_ANIMATION_MS);
    for (const sizeName of sizeNames) {
        const { textScale = 1, ...viewport } = SCREEN_SIZES[sizeName];
        await page.setViewportSize(viewport);
        await page.waitForTimeout(RELAYOUT_MS);
        await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(settleMs);
        await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await page.screenshot({ path: `screenshots/${name}.${sizeName}.png` });
        await page.evaluate(() => window.restoreTextScale());
    }
    await page.setViewportSize(originalViewport);
}
