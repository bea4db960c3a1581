import Screen from '../../../components/Screen';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import RestrictionMessage from '../../subscription/components/RestrictionMessage';
import useDashboardLimit from '../../subscription/hooks/useDashboardLimit';
import TemplateGrid from './TemplateGrid';

export default function AddDashboardScreen() {
    const { isAtLimit } = useDashboardLimit();
    const { isTablet, isLandscape } = useLayoutMetrics();
    const isShortWindow = isLandscape && !isTablet;

    return (
        <Screen title="Add a dashboard" isWide={isShortWindow}>
            {isAtLimit ? (
                <RestrictionMessage restriction="limit" />
            ) : (
                <TemplateGrid columnCount={isShortWindow ? 4 : 2} />
            )}
        </Screen>
    );
}
