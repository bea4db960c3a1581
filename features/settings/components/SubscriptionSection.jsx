import { useRouter } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { colors } from '../../../constants/theme';
import useBillingActions from '../../subscription/hooks/useBillingActions';
import useProGate from '../../subscription/hooks/useProGate';
import useStoreLinks from '../../subscription/hooks/useStoreLinks';
import { APP_STORE } from '../../subscription/utils/appStore';

export default function SubscriptionSection() {
    const { isPro, openUpgrade } = useProGate();
    const { status, restorePurchases } = useBillingActions();
    const { openSubscriptions } = useStoreLinks();
    const router = useRouter();
    const isRestoring = status === 'restoring';

    return (
        <Section label="Subscription">
            <RowGroup>
                <Row
                    icon="star"
                    tone={isPro ? 'active' : undefined}
                    title="Duskpanel Pro"
                    subtitle={isPro ? 'You’re subscribed' : 'See what Pro adds'}
                    onPress={openUpgrade}
                />
                {/* Also on the free tier, where a failed payment has put a subscription on hold. */}
                <Row
                    icon="credit-card"
                    role="link"
                    title="Manage subscription"
                    subtitle={`Opens ${APP_STORE.name}`}
                    trailing={<Icon name="external-link" size={18} />}
                    onPress={openSubscriptions}
                />
                <Row
                    icon="rotate-ccw"
                    title="Restore purchases"
                    subtitle="If you already subscribe"
                    trailing={
                        isRestoring && <ActivityIndicator color={colors.accentText} aria-hidden />
                    }
                    disabled={isRestoring}
                    onPress={restorePurchases}
                />
                <Row
                    icon="shield"
                    title="Privacy"
                    subtitle="No tracking, no cloud"
                    onPress={() => router.navigate('/privacy')}
                />
            </RowGroup>
        </Section>
    );
}
