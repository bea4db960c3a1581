import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useConfig from '../../../hooks/useConfig';
import useServices from '../../../hooks/useServices';
import { playSuccessHaptic } from '../../../services/haptics';
import { getUrlHost, getUrlOrigin } from '../../../utils/httpUrl';
import RestrictionMessage from '../../subscription/components/RestrictionMessage';
import useCredentialStore from '../hooks/useCredentialStore';
import useSignIn from '../hooks/useSignIn';
import { getDashboardsToLink, linkDashboards } from '../utils/credentialRef';
import SignInLayout from './SignInLayout';

/** Signs a saved dashboard in, together with the others of its server. */
export default function DashboardSignInScreen({ dashboardId }) {
    const { configStore, toasts } = useServices();
    const credentialStore = useCredentialStore();
    const { dashboards } = useConfig();
    const { goBack } = useAppNavigation();
    const dashboard = dashboards.find(({ id }) => id === dashboardId);

    async function saveSignIn(serverUrl) {
        await credentialStore.persistCredential(serverUrl);
        const isSaved = await configStore.updateConfig((config) =>
            linkDashboards(config, dashboard, serverUrl),
        );
        if (!isSaved) return;
        playSuccessHaptic();
        toasts.showToast('Signed in to Home Assistant.');
        goBack();
    }

    const signIn = useSignIn((serverUrl) =>
        saveSignIn(serverUrl).finally(() => credentialStore.signOutIfUnused(serverUrl)),
    );

    async function unlinkDashboard() {
        if (await configStore.saveDashboard({ id: dashboardId, credentialRef: null })) goBack();
    }

    if (!dashboard) {
        return (
            <Screen title="Home Assistant">
                <RestrictionMessage restriction="notFound" />
            </Screen>
        );
    }

    return (
        <SignInLayout
            headline={dashboard.credentialRef ? 'Sign in again' : 'Stay signed in'}
            description="One sign-in covers this whole server."
            signIn={signIn}
            onSubmit={() => signIn.startSignIn([getUrlOrigin(dashboard.url)])}
            onUsePlainPage={unlinkDashboard}
        >
            <Section label="Sign in to show">
                <RowGroup>
                    {getDashboardsToLink(dashboards, dashboard).map(({ id, name, url }) => (
                        <Row key={id} icon="layout" title={name} subtitle={getUrlHost(url)} />
                    ))}
                </RowGroup>
            </Section>
        </SignInLayout>
    );
}
