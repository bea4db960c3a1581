import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../constants/theme';
import useLayoutMetrics from './useLayoutMetrics';

/** Returns the padding that keeps a screen's content clear of system bars and app navigation. */
export default function useScreenPadding(isTab) {
    const insets = useSafeAreaInsets();
    const { gutter, hasSideRail, isTablet } = useLayoutMetrics();
    const isBesideRail = isTab && hasSideRail;
    const isUnderTabBar = isTab && !hasSideRail;
    return {
        top: insets.top + (isTablet ? spacing.xxl : spacing.lg),
        bottom: insets.bottom + spacing.lg + (isUnderTabBar ? sizes.tabBar + spacing.xxl : 0),
        sides: {
            paddingLeft: gutter + (isBesideRail ? 0 : insets.left),
            paddingRight: gutter + insets.right,
        },
    };
}
