import { useRouter } from 'expo-router';
import { useState } from 'react';

import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import StatusMessage from '../../../../components/StatusMessage';
import usePanelsQuery from '../../hooks/usePanelsQuery';
import QueryContent from '../QueryContent';
import StepScreen from '../StepScreen';
import PairingCode from './PairingCode';

/** Shows a code until a panel that was not among the first `panels` appears. */
function PairingProgress({ panels }) {
    const router = useRouter();
    const [initialIds] = useState(() => panels.map(({ id }) => id));
    const newPanel = panels.find(({ id }) => !initialIds.includes(id));
    if (!newPanel) return <PairingCode />;
    return (
        <Card>
            <StatusMessage
                icon="check"
                tone="active"
                title={`${newPanel.name} is paired`}
                message="You can now watch and control it from here."
            >
                <Button label="Done" onPress={() => router.dismissTo('/hub')} />
            </StatusMessage>
        </Card>
    );
}

export default function PairingCodeScreen() {
    const query = usePanelsQuery();
    return (
        <StepScreen
            title="Pair a panel"
            icon="link"
            headline="Add a wall tablet"
            introduction="It joins your hub with a short code, so your password never goes on the wall."
        >
            <QueryContent query={query} subject="your panels">
                {(panels) => <PairingProgress panels={panels} />}
            </QueryContent>
        </StepScreen>
    );
}
