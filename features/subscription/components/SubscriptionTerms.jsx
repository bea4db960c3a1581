import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import useStoreLinks from '../hooks/useStoreLinks';
import { APP_STORE } from '../utils/appStore';

/** The renewal terms and legal links that both stores require on a purchase screen. */
export default function SubscriptionTerms() {
    const { openTerms } = useStoreLinks();
    const router = useRouter();
    return (
        <View>
            <AppText variant="secondary" isCentered>
                Renews automatically until you cancel in {APP_STORE.name}, at least 24 hours before
                a renewal.
            </AppText>
            <View style={styles.links}>
                <Button
                    label="Privacy"
                    variant="text"
                    isCompact
                    onPress={() => router.navigate('/privacy')}
                />
                <Button label="Terms of use" variant="text" isCompact onPress={openTerms} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
