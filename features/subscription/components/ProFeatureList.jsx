import DimmingPreviewRow from '../../../components/DimmingPreviewRow';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { colors } from '../../../constants/theme';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';

const FEATURES = [
    { icon: 'grid', title: 'Five dashboards', subtitle: 'Cycle them with no loading flash' },
    { icon: 'smile', title: 'Wakes as you walk up', subtitle: 'On-device, nothing recorded' },
    { icon: 'moon', title: 'Night mode', subtitle: 'Darker during quiet hours' },
    { icon: 'droplet', title: 'Your own tint', subtitle: 'Warm amber, deep red and more' },
    { icon: 'code', title: 'Page scripts', subtitle: 'Hide menus, force dark mode' },
];

export default function ProFeatureList({ isUnlocked }) {
    const { isTablet } = useLayoutMetrics();
    return (
        <RowGroup>
            {isTablet && (
                <DimmingPreviewRow
                    dimLevel={0.9}
                    overlayColor={colors.background}
                    dimmedLabel="At night"
                />
            )}
            {FEATURES.map((feature) => (
                <Row
                    key={feature.title}
                    {...feature}
                    trailing={isUnlocked && <Icon name="check" color={colors.active} />}
                />
            ))}
        </RowGroup>
    );
}
