import Badge from '../../../components/Badge';
import useNeedsSignInAfterImport from '../hooks/useNeedsSignInAfterImport';
import DashboardDetailRow from './DashboardDetailRow';

const BADGES_BY_KIND = {
    added: { label: 'New', tone: 'active' },
    changed: { label: 'Changed', tone: 'accent' },
    unchanged: { label: 'No change', tone: 'neutral' },
    removed: { label: 'Removed', tone: 'error' },
};

export default function ImportDashboardRow({
    dashboard,
    kind,
    changedLabels,
    isLocked,
    hasAddressLogin,
}) {
    const needsSignIn = useNeedsSignInAfterImport(dashboard, hasAddressLogin);
    const isKept = kind !== 'removed';
    const detail = kind === 'changed' ? `Differs in: ${changedLabels.join(', ')}` : null;
    return (
        <DashboardDetailRow dashboard={dashboard} detail={detail}>
            <Badge {...BADGES_BY_KIND[kind]} />
            {isLocked && <Badge label="Locked" tone="neutral" />}
            {isKept && needsSignIn && <Badge label="Needs sign-in" tone="warning" />}
            {isKept && dashboard.allowInsecureLocal && (
                <Badge label="Ignores TLS errors" tone="warning" />
            )}
        </DashboardDetailRow>
    );
}
