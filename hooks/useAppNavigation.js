import { useRouter } from 'expo-router';

export default function useAppNavigation() {
    const router = useRouter();
    /** Closes every setup screen. The root route is the Kiosk, or Onboarding with no dashboard. */
    const showPanel = () => router.dismissTo('/');
    const goBack = () => (router.canGoBack() ? router.back() : showPanel());
    const showDashboard = (dashboardId) =>
        router.dismissTo({ pathname: '/', params: { dashboardId } });
    const openSignIn = (dashboardId) =>
        router.navigate({ pathname: '/home-server', params: { dashboardId } });
    return { goBack, openSignIn, showDashboard, showPanel };
}
