import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconCircle from '../../../components/IconCircle';
import Note from '../../../components/Note';
import { colors, radii, spacing } from '../../../constants/theme';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import { getUrlHost } from '../../../utils/httpUrl';
import { describePageError } from '../utils/pageErrorText';
import { isRendererError } from '../utils/pageStatus';
import PageCover from './PageCover';

const SETTINGS_HINT = 'For Settings, hold three fingers down or hold the top right corner';

function getTitle(error, dashboardName) {
    if (error.code === 'signInRequired') return `${dashboardName} is signed out`;
    return isRendererError(error) ? `Restarting ${dashboardName}` : `Can’t reach ${dashboardName}`;
}

/** `children` is the retry status, shown below Retry. */
export default function PageErrorCard({ dashboard, error, onRetry, children }) {
    const { openSignIn } = useAppNavigation();
    const { gutter, isLandscape, isTablet } = useLayoutMetrics();
    const { icon, explanation } = describePageError(error);

    return (
        <PageCover footer={<Note icon="sliders" text={SETTINGS_HINT} isCentered />}>
            <Card style={[styles.card, { padding: gutter }]}>
                {(isTablet || !isLandscape) && (
                    <IconCircle name={icon} tone="warning" size={isTablet ? 80 : 64} />
                )}
                <AppText
                    variant={isTablet ? 'headline' : 'heading'}
                    role="heading"
                    isCentered
                    style={styles.text}
                >
                    {getTitle(error, dashboard.name)}
                </AppText>
                <AppText variant="paragraph" isCentered>
                    {explanation}
                </AppText>
                <View style={styles.host}>
                    <AppText
                        variant="chip"
                        color={colors.secondaryText}
                        numberOfLines={1}
                        ellipsizeMode="middle"
                    >
                        {getUrlHost(dashboard.url)}
                    </AppText>
                </View>
                {error.code === 'signInRequired' ? (
                    <Button
                        label="Sign in again"
                        icon="log-in"
                        onPress={() => openSignIn(dashboard.id)}
                        style={styles.action}
                    />
                ) : (
                    <>
                        <Button
                            label="Retry"
                            icon="rotate-cw"
                            onPress={onRetry}
                            style={styles.action}
                        />
                        {children}
                    </>
                )}
            </Card>
        </PageCover>
    );
}

const styles = StyleSheet.create({
    card: {
        width: '100%',
        maxWidth: 540,
        alignItems: 'center',
        gap: spacing.md,
        borderRadius: radii.sheet,
    },
    text: { maxWidth: '100%' },
    host: {
        maxWidth: '100%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.subtleFill,
    },
    action: { minWidth: 240, marginTop: spacing.md },
});
