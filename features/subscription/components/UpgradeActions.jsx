import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { spacing } from '../../../constants/theme';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useStoreLinks from '../hooks/useStoreLinks';
import { APP_STORE } from '../utils/appStore';
import { formatProductPrice } from '../utils/productText';

/** The next step of the Upgrade screen: subscribed, pending, store unavailable, or the offer. */
export default function UpgradeActions({ isPro, productQuery, billingActions }) {
    const { goBack } = useAppNavigation();
    const { openSubscriptions } = useStoreLinks();
    const { data: product, isError, refetch } = productQuery;
    const { status, purchasePro, restorePurchases } = billingActions;

    if (isPro) {
        return (
            <View style={styles.actions}>
                <Button label="Done" onPress={goBack} />
                <Button label="Manage subscription" variant="text" onPress={openSubscriptions} />
            </View>
        );
    }
    if (status === 'pending') {
        return (
            <View style={styles.notice}>
                <Banner
                    tone="accent"
                    icon="clock"
                    message="Your purchase is waiting for approval or payment. Pro unlocks as soon as it goes through."
                />
                <Button label="Done" onPress={goBack} />
            </View>
        );
    }
    if (isError) {
        return (
            <View style={styles.notice}>
                <Banner
                    icon="wifi-off"
                    message={`Can’t reach ${APP_STORE.name}. Check that this device is online and signed in to it.`}
                />
                <Button label="Try again" icon="rotate-cw" onPress={refetch} />
            </View>
        );
    }
    return (
        <View style={styles.actions}>
            <Button
                label={
                    product ? `Subscribe for ${formatProductPrice(product)}` : 'Getting the price'
                }
                isBusy={!product || status === 'purchasing'}
                disabled={status === 'restoring'}
                onPress={purchasePro}
            />
            <Button
                label="Restore purchases"
                variant="text"
                isBusy={status === 'restoring'}
                disabled={status === 'purchasing'}
                onPress={restorePurchases}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.xs },
    notice: { gap: spacing.md },
});
