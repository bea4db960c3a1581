import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import Card from '../../../components/Card';
import ChoiceCard from '../../../components/ChoiceCard';
import FormTextField from '../../../components/FormTextField';
import Icon from '../../../components/Icon';
import RowContent from '../../../components/RowContent';
import Section from '../../../components/Section';
import { TEMPLATES } from '../../../constants/templates';
import useInactivityExemption from '../../../hooks/useInactivityExemption';
import { getUrlHost } from '../../../utils/httpUrl';
import useCredentialStore from '../hooks/useCredentialStore';
import useServerDiscovery from '../hooks/useServerDiscovery';
import useSignIn from '../hooks/useSignIn';
import { mergeServers, serverFormSchema } from '../utils/serverAddress';
import DiscoveryStatus from './DiscoveryStatus';
import SignInLayout from './SignInLayout';

const MANUAL_ENTRY = Symbol('manualEntry');

/** The first step: choose a discovered server or type an address, then sign in. */
export default function ServerPickerScreen({ onSignedIn }) {
    const router = useRouter();
    const discovery = useServerDiscovery();
    const signIn = useSignIn(onSignedIn);
    const statuses = useStore(useCredentialStore());
    // A server's origin or MANUAL_ENTRY. Until the owner chooses, the first server is selected.
    const [selection, setSelection] = useState(null);
    const { control, formState, handleSubmit } = useForm({
        resolver: zodResolver(serverFormSchema),
        defaultValues: { address: '' },
    });
    useInactivityExemption(formState.isDirty);

    const signedInUrls = Object.keys(statuses).filter((url) => statuses[url] === 'signedIn');
    const servers = mergeServers(discovery.servers, signedInUrls);
    const selectedServer = selection
        ? servers.find(({ candidateUrls }) => candidateUrls.includes(selection))
        : servers[0];

    function selectOption(option) {
        signIn.clearError();
        setSelection(option);
    }

    function openPlainPageEditor() {
        const params = { templateId: 'homeauto', serverUrl: signIn.attemptedUrl };
        router.push({ pathname: '/dashboard-editor', params });
    }

    const submitAddress = handleSubmit(({ candidateUrls }) => {
        Keyboard.dismiss();
        signIn.startSignIn(candidateUrls);
    });
    const submitServer = () => signIn.startSignIn(selectedServer.candidateUrls);

    return (
        <SignInLayout
            headline="Connect your home"
            description="Sign in once and pick a dashboard. The panel stays signed in from then on."
            isSearching={discovery.status === 'searching'}
            signIn={signIn}
            submitLabel={selectedServer?.isSignedIn ? 'Continue' : 'Sign in'}
            onSubmit={selectedServer ? submitServer : submitAddress}
            onUsePlainPage={openPlainPageEditor}
        >
            <Section
                label={discovery.status === 'found' ? 'Found on your network' : 'Your network'}
            >
                {servers.map((server) => (
                    <ChoiceCard
                        key={server.id}
                        icon="home"
                        title={server.name}
                        subtitle={getUrlHost(server.candidateUrls[0])}
                        badge={server.isSignedIn && 'Signed in'}
                        isSelected={server === selectedServer}
                        disabled={signIn.isPending && server !== selectedServer}
                        onPress={() => selectOption(server.candidateUrls[0])}
                    />
                ))}
                <DiscoveryStatus status={discovery.status} onRetry={discovery.restartSearch} />
                {selectedServer && (
                    <Card
                        variant="dashed"
                        label="Enter an address"
                        disabled={signIn.isPending}
                        onPress={() => selectOption(MANUAL_ENTRY)}
                    >
                        <RowContent
                            icon="edit-2"
                            title="Enter an address"
                            trailing={<Icon name="chevron-right" />}
                        />
                    </Card>
                )}
            </Section>
            {!selectedServer && (
                <FormTextField
                    control={control}
                    name="address"
                    label="Address"
                    kind="address"
                    icon="link"
                    placeholder={TEMPLATES.homeauto.exampleAddress}
                    autoFocus={selection === MANUAL_ENTRY}
                    returnKeyType="go"
                    // A server that appears late must not replace an address that is being typed.
                    onChange={() => selectOption(MANUAL_ENTRY)}
                    onSubmitEditing={submitAddress}
                />
            )}
        </SignInLayout>
    );
}
