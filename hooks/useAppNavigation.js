import { useRouter } from 'expo-router';

export default function useAppNavigation() {
    const router = useRouter();
    /** Closes every setup screen. The root route is the Kiosk, or Onboarding with no dashboard. */
    const showPanel = () => router.dismissTo('/');
    const goBack = () => (router.canGoBack() ? router.back() : showPanel());
    return { showPanel, goBack };
}
