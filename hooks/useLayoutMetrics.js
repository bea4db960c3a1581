import { useWindowDimensions } from 'react-native';

import { spacing } from '../constants/theme';

const TABLET_SHORT_SIDE = 600;
const TWO_COLUMN_WIDTH = 960;

export default function useLayoutMetrics() {
    const { width, height } = useWindowDimensions();
    const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
    const isLandscape = width > height;
    return {
        isTablet,
        isLandscape,
        hasSideRail: isTablet || isLandscape,
        hasTwoColumns: width >= TWO_COLUMN_WIDTH,
        gutter: isTablet ? spacing.xxxl : spacing.xl,
    };
}
