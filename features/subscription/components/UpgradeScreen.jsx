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
    const { hasTwoColumns, isTablet } = useLayoutMetrics();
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

    if (hasTwoColumns) {
        return (
            <Screen kind="modal" isWide contentStyle={styles.sideBySide}>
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
        <Screen
            kind="modal"
            footer={!isTablet && actions}
            contentStyle={isTablet && styles.centered}
        >
            <UpgradeHeader isPro={isPro} />
            <ProFeatureList isUnlocked={isPro} />
            {isTablet && actions}
            <SubscriptionTerms />
        </Screen>
    );
}

const styles = StyleSheet.create({
    sideBySide: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-evenly',
        gap: spacing.xxxl,
        paddingBottom: spacing.xxxl,
    },
    column: { flex: 1, maxWidth: 440, gap: spacing.xxl },
    centered: { maxWidth: sizes.dialogWidth, justifyContent: 'center', gap: spacing.xxl },
});
