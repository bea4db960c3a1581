import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import Button from '../../../../components/Button';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import StatusMessage from '../../../../components/StatusMessage';
import useHubState from '../../hooks/useHubState';
import useOwnerApi from '../../hooks/useOwnerApi';
import { describeHubError } from '../../utils/hubErrorText';
import PairingCodeCard from './PairingCodeCard';

/** Requests a pairing code, and shows it with the steps to take on the panel. */
export default function PairingCode() {
    const ownerApi = useOwnerApi();
    const hubUrl = useHubState((state) => state.hubUrl);
    const {
        mutate: requestCode,
        data,
        error,
        submittedAt,
    } = useMutation({ mutationFn: ownerApi.createPairingCode });

    useEffect(() => requestCode(), [requestCode]);

    if (error) {
        return (
            <StatusMessage
                icon="cloud-off"
                tone="warning"
                title="Couldn’t get a code"
                message={describeHubError(error, hubUrl)}
            >
                <Button label="Try again" icon="rotate-cw" onPress={requestCode} />
            </StatusMessage>
        );
    }
    if (!data) return <StatusMessage isLoading title="Getting a code…" />;
    return (
        <>
            <PairingCodeCard {...data} requestedAt={submittedAt} onRenew={requestCode} />
            <Section label="On the wall tablet">
                <RowGroup>
                    <Row
                        icon="server"
                        title="Open the Hub tab"
                        subtitle="Hold three fingers on its dashboard"
                    />
                    <Row icon="globe" title="Enter this hub’s address" subtitle={hubUrl} />
                    <Row
                        icon="link"
                        title="Tap “Pair this panel”"
                        subtitle="Type the code and choose a name"
                    />
                </RowGroup>
            </Section>
        </>
    );
}
