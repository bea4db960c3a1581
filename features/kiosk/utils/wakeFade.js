import { Easing, withTiming } from 'react-native-reanimated';

import { WAKE_FADE_MS } from '../constants';

/** Safe to call again during the fade: Reanimated continues a timing that has the same target. */
export function startWakeFade(overlayOpacity) {
    'worklet';
    overlayOpacity.set(withTiming(0, { duration: WAKE_FADE_MS, easing: Easing.out(Easing.quad) }));
}
