import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/Button';
import RowContent from '../../../components/RowContent';
import { MODAL_ORIENTATIONS } from '../../../components/Sheet';
import StatusMessage from '../../../components/StatusMessage';
import { colors, spacing } from '../../../constants/theme';
import useServices from '../../../hooks/useServices';
import useTimeout from '../../../hooks/useTimeout';
import { getUrlHost, getUrlOrigin } from '../../../utils/httpUrl';
import { HomeServerError } from '../utils/homeServerError';

export const LOGIN_LOAD_TIMEOUT_MS = 30_000;

/** The server's own login page, below the host that is asking for the password. */
export default function LoginModal({ request, onCallback, onCancel, onError }) {
    const { WebView } = useServices();
    const insets = useSafeAreaInsets();
    const [origin, setOrigin] = useState(getUrlOrigin(request.loginUrl));
    const [isLoaded, setIsLoaded] = useState(false);
    const isEncrypted = origin.startsWith('https:');

    const failLogin = (code, cause) =>
        onError(new HomeServerError(code, `Login page on ${origin} failed: ${cause}`));
    const handleRendererExit = () => failLogin('unavailable', 'renderer terminated');
    useTimeout(() => failLogin('unavailable', 'timeout'), isLoaded ? null : LOGIN_LOAD_TIMEOUT_MS);

    // Other hosts are allowed, because single sign-on passes through them.
    function shouldStartLoad({ url, isTopFrame = true }) {
        if (!isTopFrame) return true;
        if (!request.isCallbackUrl(url)) return getUrlOrigin(url) !== null;
        onCallback(url);
        return false;
    }

    // Android goes ahead with a navigation when `shouldStartLoad` answers late.
    function handleNavigation({ url }) {
        if (request.isCallbackUrl(url)) onCallback(url);
        else setOrigin(getUrlOrigin(url) ?? origin);
    }

    function handleHttpError({ nativeEvent: { statusCode } }) {
        if (statusCode >= 500) failLogin('unavailable', `HTTP ${statusCode}`);
    }

    const safeAreaStyle = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
    };
    return (
        <Modal
            animationType="slide"
            backdropColor={colors.surface}
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={MODAL_ORIENTATIONS}
            onRequestClose={onCancel}
        >
            <View style={[styles.modal, safeAreaStyle]} onAccessibilityEscape={onCancel}>
                <View style={styles.header}>
                    <RowContent
                        icon={isEncrypted ? 'lock' : 'unlock'}
                        title={getUrlHost(origin)}
                        subtitle={isEncrypted ? 'Encrypted connection' : 'Not encrypted'}
                        trailing={
                            <Button
                                label="Cancel"
                                variant="secondary"
                                isCompact
                                onPress={onCancel}
                            />
                        }
                    />
                </View>
                {/* The iOS web view avoids the keyboard by itself. */}
                <KeyboardAvoidingView
                    behavior="padding"
                    enabled={Platform.OS === 'android'}
                    style={styles.page}
                >
                    <WebView
                        aria-label="Home Assistant login"
                        source={{ uri: request.loginUrl }}
                        originWhitelist={['*']}
                        setSupportMultipleWindows={false}
                        onShouldStartLoadWithRequest={shouldStartLoad}
                        onNavigationStateChange={handleNavigation}
                        onLoad={() => setIsLoaded(true)}
                        onError={({ nativeEvent }) =>
                            failLogin('unreachable', nativeEvent.description)
                        }
                        onHttpError={handleHttpError}
                        onContentProcessDidTerminate={handleRendererExit}
                        onRenderProcessGone={handleRendererExit}
                    />
                    {!isLoaded && (
                        <View style={[styles.page, styles.loadingCover]}>
                            <StatusMessage isLoading title="Opening the login page…" />
                        </View>
                    )}
                </KeyboardAvoidingView>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    modal: { flex: 1, backgroundColor: colors.surface },
    header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    loadingCover: { ...StyleSheet.absoluteFill, padding: spacing.xl },
    page: { flex: 1, backgroundColor: colors.background },
});
