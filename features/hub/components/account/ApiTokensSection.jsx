import { useState } from 'react';

import IconButton from '../../../../components/IconButton';
import Note from '../../../../components/Note';
import Row from '../../../../components/Row';
import Section from '../../../../components/Section';
import { QUERY_KEYS } from '../../constants';
import useInlineTimeFormat from '../../hooks/useInlineTimeFormat';
import useOwnerApi from '../../hooks/useOwnerApi';
import useOwnerQuery from '../../hooks/useOwnerQuery';
import HubConfirmationSheet from '../HubConfirmationSheet';
import QueryRows from '../QueryRows';
import NewApiTokenSheet from './NewApiTokenSheet';

const EMPTY_ROW = {
    icon: 'zap',
    title: 'No tokens yet',
    subtitle: 'With one, an automation can wake a panel when the doorbell rings',
};

export default function ApiTokensSection() {
    const ownerApi = useOwnerApi();
    const formatTime = useInlineTimeFormat();
    const query = useOwnerQuery(QUERY_KEYS.apiTokens, () => ownerApi.listApiTokens());
    const [isCreating, setIsCreating] = useState(false);
    const [tokenToRevoke, setTokenToRevoke] = useState(null);

    async function revokeToken() {
        await ownerApi.revokeApiToken(tokenToRevoke.id);
        await query.refetch();
    }

    const renderRow = (token) => (
        <Row
            key={token.id}
            icon="key"
            title={token.name}
            subtitle={token.lastUsedAt ? `Last used ${formatTime(token.lastUsedAt)}` : 'Never used'}
            trailing={
                <IconButton
                    icon="trash-2"
                    label={`Revoke ${token.name}`}
                    onPress={() => setTokenToRevoke(token)}
                />
            }
        />
    );

    return (
        <Section label="API tokens">
            <QueryRows query={query} subject="tokens" emptyRow={EMPTY_ROW} renderRow={renderRow}>
                <Row icon="plus" title="New API token" onPress={() => setIsCreating(true)} />
            </QueryRows>
            <Note
                icon="shield"
                text="A token can read panel status and send commands, and nothing else."
            />
            {isCreating && (
                <NewApiTokenSheet onCreated={query.refetch} onClose={() => setIsCreating(false)} />
            )}
            {tokenToRevoke && (
                <HubConfirmationSheet
                    title={`Revoke “${tokenToRevoke.name}”?`}
                    message="Any automation that uses this token stops working."
                    confirmLabel="Revoke token"
                    onConfirm={revokeToken}
                    onClose={() => setTokenToRevoke(null)}
                />
            )}
        </Section>
    );
}
