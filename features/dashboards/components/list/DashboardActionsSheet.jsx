import { useState } from 'react';
import { View } from 'react-native';

import Banner from '../../../../components/Banner';
import Confirmation from '../../../../components/Confirmation';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Sheet from '../../../../components/Sheet';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useConfig from '../../../../hooks/useConfig';
import useServices from '../../../../hooks/useServices';
import { LOCKED_MESSAGE } from '../../../subscription/components/RestrictionMessage';

const DELETE_MESSAGE = 'This removes its address, options and saved login from this panel.';
const DELETE_LAST_MESSAGE = `${DELETE_MESSAGE} The panel has nothing to show until you add another dashboard.`;

export default function DashboardActionsSheet({ dashboard, isLocked, actions, onClose }) {
    const { configStore, toasts } = useServices();
    const { showPanel } = useAppNavigation();
    const isLastDashboard = useConfig().dashboards.length === 1;
    const [isConfirming, setIsConfirming] = useState(false);

    function runAction(action) {
        onClose();
        action.onPress();
    }

    async function deleteDashboard() {
        // The sheet would cover the toast of a failed write.
        onClose();
        if (!(await configStore.deleteDashboard(dashboard.id))) return;
        toasts.showToast(`Deleted ${dashboard.name}.`);
        if (isLastDashboard) showPanel();
    }

    if (isConfirming) {
        return (
            <Sheet title={`Delete ${dashboard.name}?`} onClose={onClose}>
                <Confirmation
                    message={isLastDashboard ? DELETE_LAST_MESSAGE : DELETE_MESSAGE}
                    confirmLabel="Delete dashboard"
                    onConfirm={deleteDashboard}
                    onCancel={onClose}
                />
            </Sheet>
        );
    }

    return (
        <Sheet title={dashboard.name} onClose={onClose}>
            {isLocked && <Banner tone="accent" icon="lock" message={LOCKED_MESSAGE} />}
            <View role="group" aria-label={`Actions for ${dashboard.name}`}>
                <RowGroup>
                    {actions.map((action) => (
                        <Row
                            key={action.label}
                            icon={action.icon}
                            title={action.label}
                            trailing={null}
                            onPress={() => runAction(action)}
                        />
                    ))}
                    <Row
                        icon="trash-2"
                        tone="error"
                        title="Delete"
                        trailing={null}
                        onPress={() => setIsConfirming(true)}
                    />
                </RowGroup>
            </View>
        </Sheet>
    );
}
