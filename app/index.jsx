import Screen from '../components/Screen';
export default function HomeRoute() {
    return <Screen kind="bare" />;
}
