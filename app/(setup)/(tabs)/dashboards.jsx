import Screen from '../../../components/Screen';

export default function DashboardsRoute() {
    return <Screen kind="tab" title="Dashboards" />;
}
