import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import Screen from '../../../components/Screen';
import { sizes, spacing } from '../../../constants/theme';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import useBillingActions from '../hooks/useBillingActions';
import useIsPro from '../hooks/useIsPro';
import useProduct from '../hooks/useProduct';
import ProFeatureList from './ProFeatureList';
import SubscriptionTerms from './SubscriptionTerms';
import UpgradeActions from './UpgradeActions';
import UpgradeHeader from './UpgradeHeader';

export default function UpgradeScreen() {
    const { isLandscape, isTablet } = useLayoutMetrics();
    const { goBack } = useAppNavigation();
    const isPro = useIsPro();
    const productQuery = useProduct();
    const billingActions = useBillingActions();

    // An effect, because a pending purchase completes through the store's update listener.
    const hasUpgraded = isPro && ['succeeded', 'pending'].includes(billingActions.status);
    const closeScreen = useEffectEvent(goBack);
    useEffect(() => {
        if (hasUpgraded) closeScreen();
    }, [hasUpgraded]);

    const actions = (
        <UpgradeActions isPro={isPro} productQuery={productQuery} billingActions={billingActions} />
    );

    if (isLandscape) {
        return (
            <Screen
                kind="modal"
                isWide
                contentStyle={[styles.landscape, isTablet && styles.tabletLandscape]}
            >
                <View style={styles.column}>
                    <UpgradeHeader isPro={isPro} />
                    {actions}
                    <SubscriptionTerms />
                </View>
                <View style={styles.column}>
                    <ProFeatureList isUnlocked={isPro} />
                </View>
            </Screen>
        );
    }
    return (
        <Screen kind="modal" footer={actions} contentStyle={isTablet && styles.tabletPortrait}>
            <UpgradeHeader isPro={isPro} />
            <ProFeatureList isUnlocked={isPro} />
            <SubscriptionTerms />
        </Screen>
    );
}

const styles = StyleSheet.create({
    landscape: { flexDirection: 'row', justifyContent: 'space-evenly', gap: spacing.xxxl },
    tabletLandscape: { alignItems: 'center', paddingBottom: spacing.xxxl },
    column: { flex: 1, maxWidth: 440, gap: spacing.xxl },
    tabletPortrait: { maxWidth: sizes.dialogWidth, justifyContent: 'center', gap: spacing.xxl },
});
