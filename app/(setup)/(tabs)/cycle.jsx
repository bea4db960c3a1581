import Screen from '../../../components/Screen';

export default function CycleRoute() {
    return <Screen kind="tab" title="Cycle" />;
}
