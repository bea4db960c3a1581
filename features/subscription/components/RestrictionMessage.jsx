import { useRouter } from 'expo-router';

import Button from '../../../components/Button';
import StatusMessage from '../../../components/StatusMessage';
import { PRO_DASHBOARD_LIMIT } from '../../../constants/limits';
import useProGate from '../hooks/useProGate';

export const PRO_LIMIT_MESSAGE = `A panel holds up to ${PRO_DASHBOARD_LIMIT} dashboards. Delete one to add another.`;
export const LOCKED_MESSAGE =
    'The free version shows one dashboard. This one is kept as you left it, and Duskpanel Pro unlocks it.';

const FREE_LIMIT_MESSAGE = `The free version shows one dashboard. Duskpanel Pro holds up to ${PRO_DASHBOARD_LIMIT}.`;

function describeRestriction(restriction, isPro) {
    return {
        limit: {
            icon: 'layers',
            title: 'No room for another dashboard',
            message: isPro ? PRO_LIMIT_MESSAGE : FREE_LIMIT_MESSAGE,
        },
        locked: { icon: 'lock', title: 'This dashboard is locked', message: LOCKED_MESSAGE },
        notFound: {
            icon: 'search',
            title: 'Dashboard not found',
            message: 'It may have been deleted, or it belongs to another panel.',
        },
    }[restriction];
}

/** Says why a dashboard cannot be added or edited. `restriction` is limit, locked or notFound. */
export default function RestrictionMessage({ restriction }) {
    const router = useRouter();
    const { isPro, openUpgrade } = useProGate();
    const canUpgrade = !isPro && restriction !== 'notFound';

    return (
        <StatusMessage {...describeRestriction(restriction, isPro)}>
            {canUpgrade && <Button label="See Duskpanel Pro" onPress={openUpgrade} />}
            <Button
                label="Go to Dashboards"
                variant={canUpgrade ? 'secondary' : 'primary'}
                onPress={() => router.dismissTo('/dashboards')}
            />
        </StatusMessage>
    );
}
