import * as fc from 'fast-check';

import { getRetryDelay, INITIAL_PAGE_STATUS, reducePageStatus } from './pageStatus';

const HTML_READY = { type: 'documentReady', isHtml: true };
const LOAD_EVENT = { type: 'loadEventReceived' };
const LOAD_SETTLED = { type: 'loadSettled' };
const LOAD_TIMEOUT = { type: 'loadTimeoutElapsed' };
const RETRY = { type: 'retryRequested' };

const createFailure = (code) => ({ type: 'failureDetected', code });
const createHttpError = (statusCode) => ({ type: 'httpErrorReceived', statusCode });
const applyEvents = (...events) => events.reduce(reducePageStatus, INITIAL_PAGE_STATUS);

test('the document and load event of a 502 response do not clear the error', () => {
    const status = applyEvents(createHttpError(502), HTML_READY, LOAD_EVENT, LOAD_SETTLED);

    expect(status.error).toEqual({ code: 'httpError', statusCode: 502 });
});

test('the load event that precedes an Android error does not show the page', () => {
    expect(applyEvents(LOAD_EVENT).phase).toBe('loading');
});

test('a document that runs no script is loaded once its load event has settled', () => {
    expect(applyEvents(LOAD_EVENT, LOAD_SETTLED).phase).toBe('loaded');
});

test('a document that arrives after the load timeout clears the error', () => {
    expect(applyEvents(LOAD_TIMEOUT, HTML_READY)).toMatchObject({
        phase: 'loaded',
        error: null,
    });
});

test('a load timeout that fires after the load is ignored', () => {
    expect(applyEvents(HTML_READY, LOAD_TIMEOUT).phase).toBe('loaded');
});

test('a retry keeps the error until the page has loaded', () => {
    expect(applyEvents(createFailure('unreachable'), RETRY)).toMatchObject({
        phase: 'loading',
        error: { code: 'unreachable' },
    });
});

test('several reports of one crash count once', () => {
    expect(applyEvents(createFailure('crashed'), createFailure('crashed')).crashCount).toBe(1);
});

test('a page that needs a sign-in is not retried', () => {
    const status = applyEvents({ type: 'credentialInvalidated' }, RETRY, {
        type: 'networkRestored',
    });

    expect(status.phase).toBe('failed');
    expect(getRetryDelay(status)).toBeNull();
});

test('after any events a failed page has a retry due within 4 minutes', () => {
    const events = fc.constantFrom(
        HTML_READY,
        LOAD_EVENT,
        LOAD_SETTLED,
        RETRY,
        { type: 'reloadRequested' },
        ...['crashed', 'frozen', 'unreachable'].map(createFailure),
        LOAD_TIMEOUT,
        ...[404, 502].map(createHttpError),
    );
    fc.assert(
        fc.property(fc.array(events, { maxLength: 200, size: 'max' }), (sequence) => {
            const status = applyEvents(...sequence);
            fc.pre(status.phase === 'failed');
            expect(getRetryDelay(status)).toBeLessThanOrEqual(240_000);
        }),
        { seed: 4 },
    );
});
