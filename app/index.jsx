import OnboardingScreen from '../features/dashboards/components/OnboardingScreen';
import KioskScreen from '../features/kiosk/components/KioskScreen';
import useConfig from '../hooks/useConfig';

export default function RootRoute() {
    return useConfig().dashboards.length > 0 ? <KioskScreen /> : <OnboardingScreen />;
}
