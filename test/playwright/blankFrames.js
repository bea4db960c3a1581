/**
 * Returns a page colour with full red and no blue. Any blend of two such pages keeps both channels,
 * while the app's dark background or a white frame changes one.
 */
export function getMarkerColor(pageIndex) {
    return `rgb(255, ${pageIndex * 50}, 0)`;
}

/** Runs in the page. Returns the top left pixel of each base64 PNG. */
function readCornerPixels(frames) {
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
    return Promise.all(
        frames.map(async (frame) => {
            const response = await fetch(`data:image/png;base64,${frame}`);
            context.drawImage(await createImageBitmap(await response.blob()), 0, 0);
            return [...context.getImageData(0, 0, 1, 1).data];
        }),
    );
}

/** Records the frames that Chromium presents. The returned function stops and counts them. */
export async function startFrameRecording(page) {
    const frames = [];
    const session = await page.context().newCDPSession(page);
    session.on('Page.screencastFrame', ({ data, sessionId }) => {
        frames.push(data);
        session.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
    });
    await session.send('Page.startScreencast', { format: 'png', maxWidth: 120, maxHeight: 120 });

    return async function stopFrameRecording() {
        await session.send('Page.stopScreencast');
        const pixels = await page.evaluate(readCornerPixels, frames);
        return {
            frameCount: pixels.length,
            blankFrameCount: pixels.filter(([red, , blue]) => red < 245 || blue > 10).length,
        };
    };
}

/** Resolves once the visible layer has changed `switchCount` times. */
export function waitForSwitches(page, switchCount) {
    return page.evaluate(async (expectedCount) => {
        const getVisibleLayer = () =>
            document.querySelector('[data-testid=dashboard-layer]:not([aria-hidden=true])');
        for (let count = 0; count < expectedCount; count += 1) {
            const layer = getVisibleLayer();
            while (getVisibleLayer() === layer) await new Promise(requestAnimationFrame);
        }
    }, switchCount);
}
