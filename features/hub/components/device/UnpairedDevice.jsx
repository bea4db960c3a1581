import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import { spacing } from '../../../../constants/theme';
import useHub from '../../hooks/useHub';
import useHubHost from '../../hooks/useHubHost';
import useHubMutation from '../../hooks/useHubMutation';
import useHubState from '../../hooks/useHubState';
import HubSummaryCard from './HubSummaryCard';
import OwnerSection from './OwnerSection';

const NEVER_PAIRED_SUMMARY = {
    title: 'Hub found',
    message: 'Pair this device if it hangs on a wall, or sign in to use it as your remote.',
};

function describeRevokedPairing({ name }) {
    return {
        tone: 'error',
        title: 'This panel is no longer paired',
        message: `“${name}” was removed from the hub. Its dashboards still work, but its alerts and backups have stopped.`,
    };
}

export default function UnpairedDevice() {
    const router = useRouter();
    const { hubActions } = useHub();
    const host = useHubHost();
    const revokedPairing = useHubState((state) => state.pairing);
    const { mutate: forgetHub } = useHubMutation({ mutationFn: hubActions.forgetHub });
    const summary = revokedPairing ? describeRevokedPairing(revokedPairing) : NEVER_PAIRED_SUMMARY;
    return (
        <>
            <HubSummaryCard {...summary}>
                <Button
                    label="Pair this panel"
                    icon="link"
                    onPress={() => router.push('/hub-pair')}
                    style={styles.pairButton}
                />
            </HubSummaryCard>
            <Columns
                start={<OwnerSection />}
                end={
                    <Section label="Hub address">
                        <RowGroup>
                            <Row icon="server" title={host} />
                            <Row
                                icon="x"
                                title="Forget this hub"
                                subtitle="To enter another address, or use none"
                                onPress={forgetHub}
                            />
                        </RowGroup>
                    </Section>
                }
            />
        </>
    );
}

const styles = StyleSheet.create({
    pairButton: { marginTop: spacing.sm },
});
