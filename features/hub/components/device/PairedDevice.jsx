import Columns from '../../../../components/Columns';
import { getUrlHost } from '../../../../utils/httpUrl';
import useHubState from '../../hooks/useHubState';
import { describeUnreachableHub } from '../../utils/hubErrorText';
import DeviceSection from './DeviceSection';
import HubSummaryCard from './HubSummaryCard';
import OwnerSection from './OwnerSection';

function describeConnection(panelConnection, hubUrl) {
    const host = getUrlHost(hubUrl);
    switch (panelConnection) {
        case 'connected':
            return {
                tone: 'active',
                badge: 'Connected',
                message: `This panel reports to ${host} and takes its commands.`,
            };
        case 'interrupted':
            return {
                tone: 'warning',
                badge: 'Reconnecting',
                message: `${describeUnreachableHub(hubUrl)} Your dashboards aren’t affected.`,
            };
        default:
            return { tone: 'accent', badge: 'Connecting', message: `Contacting ${host}…` };
    }
}

export default function PairedDevice() {
    const hubUrl = useHubState((state) => state.hubUrl);
    const name = useHubState((state) => state.pairing?.name);
    const panelConnection = useHubState((state) => state.panelConnection);
    return (
        <>
            <HubSummaryCard title={name} {...describeConnection(panelConnection, hubUrl)} />
            <Columns start={<DeviceSection />} end={<OwnerSection />} />
        </>
    );
}
