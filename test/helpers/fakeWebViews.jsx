import { useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { createFakeDocument } from './fakeDocument';

const PAGE_LOAD_MS = 50;

const NATIVE_ERRORS = Platform.select({
    ios: {
        unreachable: { domain: 'NSURLErrorDomain', code: -1004, description: 'Could not connect' },
        unknownHost: { domain: 'NSURLErrorDomain', code: -1003, description: 'Host not found' },
        certificate: { domain: 'NSURLErrorDomain', code: -1202, description: 'Not trusted' },
    },
    android: {
        unreachable: { code: -6, description: 'net::ERR_CONNECTION_REFUSED' },
        unknownHost: { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' },
        certificate: {
            code: 3,
            description: 'SSL error: The certificate authority is not trusted',
        },
    },
});

/** One native view. It emits events in the order of the current platform. */
function createFakeView(getResponse) {
    const view = { props: {}, document: null, isFrozen: false, renderCount: 0 };
    let loadTimeout = null;

    const emitEvent = (name, nativeEvent) =>
        view.props[name]?.({ nativeEvent, preventDefault() {} });

    function commitDocument(url, { statusCode = 200, contentType = 'text/html', runPageScripts }) {
        if (statusCode >= 400) emitEvent('onHttpError', { url, statusCode });
        const senderUrl = Platform.OS === 'android' ? new URL(url).origin : url;
        const onMessage = (data) => emitEvent('onMessage', { url: senderUrl, data });
        view.document = createFakeDocument({ url, contentType, onMessage });
        view.document.runScript(view.props.injectedJavaScriptBeforeContentLoaded);
        runPageScripts?.(view.document.window);
        view.document.window.document.readyState = 'complete';
        view.document.dispatchEvent('DOMContentLoaded');
        view.document.runScript(view.props.injectedJavaScript);
        emitEvent('onLoad', { url });
        emitEvent('onLoadEnd', { url });
        view.props.onNavigationStateChange?.({ url, loading: false });
    }

    function failLoad(url, failure) {
        if (Platform.OS === 'android') emitEvent('onLoad', { url });
        emitEvent('onError', { url, ...NATIVE_ERRORS[failure] });
    }

    function loadUrl(url) {
        clearTimeout(loadTimeout);
        const { failure, ...response } = getResponse(url, view.props);
        if (failure === 'unresponsive') return;
        loadTimeout = setTimeout(
            () =>
                failure ? failLoad(url, failure) : commitDocument(response.url ?? url, response),
            PAGE_LOAD_MS,
        );
    }

    const getUrl = () => view.document?.window.location.href ?? view.props.source.uri;

    return Object.assign(view, {
        getUrl,
        loadUrl,
        reload: () => loadUrl(getUrl()),
        stopLoading: () => clearTimeout(loadTimeout),
        injectJavaScript: (script) => !view.isFrozen && view.document?.runScript(script),
        recordRender(props) {
            view.props = props;
            view.renderCount += 1;
        },

        /** Follows a link, and returns whether the app allowed it. */
        followLink(url) {
            const request = { url, isTopFrame: true };
            const isAllowed = view.props.onShouldStartLoadWithRequest?.(request) ?? true;
            if (isAllowed) loadUrl(url);
            return isAllowed;
        },
        pushHistoryState(url) {
            view.document.window.location = new URL(url);
            emitEvent(Platform.OS === 'ios' ? 'onLoad' : 'onLoadStart', { url });
            view.props.onNavigationStateChange?.({ url, loading: false });
        },
        terminateRenderer() {
            view.isFrozen = true;
            const isIos = Platform.OS === 'ios';
            emitEvent(isIos ? 'onContentProcessDidTerminate' : 'onRenderProcessGone', {});
        },
    });
}

/**
 * A `WebView` service for Jest that sends no request. `setResponder` takes a function from a URL to
 * `{ statusCode, contentType, url, runPageScripts }`, each optional, or to `{ failure }`, which is
 * unreachable, unknownHost, certificate or unresponsive.
 */
export function createFakeWebViews() {
    const mountedViews = new Set();
    const requestedUrls = [];
    let responder = () => ({});

    function getResponse(url, props) {
        requestedUrls.push(url);
        return responder(url, props) ?? {};
    }

    function WebView({ ref, ...props }) {
        const [view] = useState(() => createFakeView(getResponse));
        useImperativeHandle(ref, () => view, [view]);
        useLayoutEffect(() => view.recordRender(props));
        useEffect(() => {
            mountedViews.add(view);
            view.loadUrl(props.source.uri);
            return () => {
                mountedViews.delete(view);
                view.stopLoading();
            };
        }, [view, props.source.uri]);
        return <View testID="web-view" {...props} />;
    }

    return {
        WebView,
        requestedUrls,
        getViews: () => [...mountedViews],
        /** Returns the mounted view whose source starts with `url`, or the first without one. */
        getView: (url = '') =>
            [...mountedViews].find((view) => view.props.source.uri.startsWith(url)),
        setResponder(nextResponder) {
            responder = nextResponder;
        },
    };
}
