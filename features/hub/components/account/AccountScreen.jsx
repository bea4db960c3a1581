import { useRouter } from 'expo-router';
import { useState } from 'react';

import Columns from '../../../../components/Columns';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import Section from '../../../../components/Section';
import useHub from '../../hooks/useHub';
import useHubHost from '../../hooks/useHubHost';
import useHubMutation from '../../hooks/useHubMutation';
import useHubState from '../../hooks/useHubState';
import ApiTokensSection from './ApiTokensSection';
import ChangePasswordSheet from './ChangePasswordSheet';
import DeleteAccountSheet from './DeleteAccountSheet';

export default function AccountScreen() {
    const router = useRouter();
    const { hubActions } = useHub();
    const host = useHubHost();
    const email = useHubState((state) => state.session?.email);
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const { mutate: signOut } = useHubMutation({
        mutationFn: hubActions.signOut,
        onMutate: () => router.dismissTo('/hub'),
    });

    return (
        <Screen title="Account" subtitle={host} isWide>
            <Columns
                start={
                    <Section label="Signed in">
                        <RowGroup>
                            <Row icon="user" title={email} subtitle="Alerts go to this address" />
                            <Row
                                icon="lock"
                                title="Change password"
                                onPress={() => setOpenSheet('password')}
                            />
                            <Row icon="log-out" title="Sign out" onPress={signOut} />
                        </RowGroup>
                        <RowGroup>
                            <Row
                                icon="trash-2"
                                tone="error"
                                title="Delete account"
                                subtitle="With its panels, backups and activity"
                                onPress={() => setOpenSheet('deletion')}
                            />
                        </RowGroup>
                    </Section>
                }
                end={<ApiTokensSection />}
            />
            {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
            {openSheet === 'deletion' && (
                <DeleteAccountSheet onDeleted={signOut} onClose={closeSheet} />
            )}
        </Screen>
    );
}
