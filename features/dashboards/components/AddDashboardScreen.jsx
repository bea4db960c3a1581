import Screen from '../../../components/Screen';
import useLayoutMetrics from '../../../hooks/useLayoutMetrics';
import RestrictionMessage from '../../subscription/components/RestrictionMessage';
import useDashboardLimit from '../../subscription/hooks/useDashboardLimit';
import TemplateGrid from './TemplateGrid';

export default function AddDashboardScreen() {
    const { isAtLimit } = useDashboardLimit();
    const { isLandscape } = useLayoutMetrics();

    return (
        <Screen title="Add a dashboard" isWide={isLandscape}>
            {isAtLimit ? (
                <RestrictionMessage restriction="limit" />
            ) : (
                <TemplateGrid columnCount={isLandscape ? 4 : 2} />
            )}
        </Screen>
    );
}
