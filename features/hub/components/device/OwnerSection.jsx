import { useRouter } from 'expo-router';

import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import ReplacePanelRow from '../backups/ReplacePanelRow';

/** The two reasons to sign in on a device. */
export default function OwnerSection() {
    const router = useRouter();
    return (
        <Section label="With your hub account">
            <RowGroup>
                <Row
                    icon="smartphone"
                    title="Sign in to manage panels"
                    subtitle="Watch and control them from here"
                    onPress={() => router.push('/hub-sign-in')}
                />
                <ReplacePanelRow />
            </RowGroup>
        </Section>
    );
}
