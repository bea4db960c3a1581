import Screen from '../../../components/Screen';

export default function SettingsRoute() {
    return <Screen kind="tab" title="Settings" />;
}
