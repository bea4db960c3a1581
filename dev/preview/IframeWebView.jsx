import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };
const CONNECTION_ERROR = { code: -6, description: 'net::ERR_CONNECTION_REFUSED' };

function dispatchPointerEvent(frame, { type, pointer }) {
    // The gesture library captures each pointer, which fails for one that the frame owns.
    frame.setPointerCapture = () => {};
    frame.releasePointerCapture = () => {};
    const { left, top } = frame.getBoundingClientRect();
    const position = { clientX: pointer.clientX + left, clientY: pointer.clientY + top };
    frame.dispatchEvent(new PointerEvent(type, { ...pointer, ...position, bubbles: true }));
}

/**
 * Stands in for react-native-webview in the browser. Any page that allows frames is shown. Touches,
 * messages and injected scripts work only on pages that load frameRelay.js.
 */
export default function IframeWebView({ ref, source, style, ...props }) {
    const frameRef = useRef(null);
    const currentUrlRef = useRef(null);

    const sendToFrame = (message) => frameRef.current?.contentWindow.postMessage(message, '*');

    async function loadUrl(url) {
        try {
            // An iframe fires `load` for a failed request too, so a probe detects the failure.
            await fetch(url, { method: 'HEAD', mode: 'no-cors', cache: 'no-store' });
            currentUrlRef.current = url;
            frameRef.current?.contentWindow.location.replace(url);
        } catch {
            props.onError?.({ nativeEvent: { ...CONNECTION_ERROR, url }, preventDefault() {} });
        }
    }

    function handleFrameLoad() {
        const nativeEvent = { url: currentUrlRef.current, loading: false };
        if (nativeEvent.url === null) return;
        props.onLoad?.({ nativeEvent });
        props.onLoadEnd?.({ nativeEvent });
        props.onNavigationStateChange?.(nativeEvent);
    }

    const handleRelayMessage = useEffectEvent(({ kind, ...nativeEvent }) => {
        if (kind === 'pointer') dispatchPointerEvent(frameRef.current, nativeEvent);
        if (kind === 'message') props.onMessage?.({ nativeEvent });
        if (kind === 'response') {
            currentUrlRef.current = nativeEvent.url;
            if (nativeEvent.statusCode >= 400) props.onHttpError?.({ nativeEvent });
        }
        if (kind === 'navigationRequest') {
            const request = { url: nativeEvent.url, isTopFrame: true };
            const isAllowed = props.onShouldStartLoadWithRequest?.(request) ?? true;
            if (isAllowed) sendToFrame({ kind: 'navigate', url: request.url });
        }
    });

    useEffect(() => {
        const handleMessage = (event) => {
            if (event.source === frameRef.current?.contentWindow) handleRelayMessage(event.data);
        };
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, []);

    const loadSource = useEffectEvent(loadUrl);
    useEffect(() => {
        loadSource(source.uri);
    }, [source.uri]);

    useImperativeHandle(ref, () => ({
        injectJavaScript: (script) => sendToFrame({ kind: 'injectScript', script }),
        reload: () => loadUrl(currentUrlRef.current ?? source.uri),
        stopLoading() {},
    }));

    const injectedScripts = JSON.stringify({
        documentStartScript: props.injectedJavaScriptBeforeContentLoaded,
        documentEndScript: props.injectedJavaScript,
    });

    return (
        <View style={[{ flex: 1 }, style]}>
            <iframe
                ref={frameRef}
                name={injectedScripts}
                title={props['aria-label']}
                allow="autoplay"
                style={FRAME_STYLE}
                onLoad={handleFrameLoad}
            />
        </View>
    );
}
