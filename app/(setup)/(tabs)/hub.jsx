import Screen from '../../../components/Screen';

export default function HubRoute() {
    return <Screen kind="tab" title="Hub" />;
}
