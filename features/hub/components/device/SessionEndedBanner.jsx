import { useRouter } from 'expo-router';

import Banner from '../../../../components/Banner';
import useHubState from '../../hooks/useHubState';

export default function SessionEndedBanner() {
    const router = useRouter();
    const hasSessionEnded = useHubState((state) => state.session?.token === null);
    if (!hasSessionEnded) return null;
    return (
        <Banner
            message="Your session has ended, so you’ve been signed out."
            actionLabel="Sign in again"
            onAction={() => router.push('/hub-sign-in')}
        />
    );
}
