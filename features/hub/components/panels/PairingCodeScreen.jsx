import { useRouter } from 'expo-router';
import { useState } from 'react';

import Button from '../../../../components/Button';
import Screen from '../../../../components/Screen';
import StatusMessage from '../../../../components/StatusMessage';
import usePanelsQuery from '../../hooks/usePanelsQuery';
import QueryContent from '../QueryContent';
import PairingCode from './PairingCode';

/** Shows a code until a panel that was not among the first `panels` appears. */
function PairingProgress({ panels }) {
    const router = useRouter();
    const [initialIds] = useState(() => panels.map(({ id }) => id));
    const newPanel = panels.find(({ id }) => !initialIds.includes(id));
    if (!newPanel) return <PairingCode />;
    return (
        <StatusMessage
            icon="check"
            tone="active"
            title={`${newPanel.name} is paired`}
            message="You can now watch and control it from here."
        >
            <Button label="Done" onPress={() => router.dismissTo('/hub')} />
        </StatusMessage>
    );
}

export default function PairingCodeScreen() {
    const query = usePanelsQuery();
    return (
        <Screen title="Pair a panel" isWide>
            <QueryContent query={query} subject="your panels">
                {(panels) => <PairingProgress panels={panels} />}
            </QueryContent>
        </Screen>
    );
}
