import { useRouter } from 'expo-router';

import Banner from '../../../components/Banner';
import { isDimmingSuspended } from '../../kiosk/utils/dimmingRules';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';

/** Explains why the dimming settings have no effect while a cycle keeps the display awake. */
export default function DimmingSuspendedBanner() {
    const router = useRouter();
    const effectiveConfig = useEffectiveConfig();

    if (!isDimmingSuspended(effectiveConfig)) return null;
    return (
        <Banner
            tone="accent"
            message="Your cycle is set to stay bright, so the panel won’t dim, even at night or when nobody is near."
            actionLabel="Edit cycle"
            onAction={() => router.navigate('/cycle')}
        />
    );
}
