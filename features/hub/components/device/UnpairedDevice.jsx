import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import useHub from '../../hooks/useHub';
import useHubHost from '../../hooks/useHubHost';
import useHubMutation from '../../hooks/useHubMutation';
import useHubState from '../../hooks/useHubState';
import DeviceSection from './DeviceSection';
import HubSummaryCard from './HubSummaryCard';
import OwnerSection from './OwnerSection';

function describeUnpairedDevice(revokedName, host) {
    if (!revokedName)
        return { title: 'Hub found', message: `Choose how this device uses ${host}.` };
    return {
        tone: 'error',
        title: 'This panel is no longer paired',
        message: `“${revokedName}” was removed from ${host}. Its dashboards still work, but its alerts and backups have stopped.`,
    };
}

export default function UnpairedDevice() {
    const { hubActions } = useHub();
    const host = useHubHost();
    const revokedName = useHubState((state) => state.pairing?.name);
    const { mutate: forgetHub } = useHubMutation({ mutationFn: hubActions.forgetHub });
    return (
        <Columns
            start={
                <HubSummaryCard {...describeUnpairedDevice(revokedName, host)}>
                    <Button label="Forget this hub" variant="text" isCompact onPress={forgetHub} />
                </HubSummaryCard>
            }
            end={
                <>
                    <DeviceSection />
                    <OwnerSection />
                </>
            }
        />
    );
}
