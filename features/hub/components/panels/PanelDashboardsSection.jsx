import ChoiceCard from '../../../../components/ChoiceCard';
import Note from '../../../../components/Note';
import Section from '../../../../components/Section';
import TemplateIcon from '../../../../components/TemplateIcon';
import useServices from '../../../../hooks/useServices';
import useHubMutation from '../../hooks/useHubMutation';
import usePanelActions from '../../hooks/usePanelActions';

/** Lets the owner choose which of an online panel's dashboards it shows. */
export default function PanelDashboardsSection({ panel }) {
    const { toasts } = useServices();
    const { sendCommand } = usePanelActions(panel.id);
    const {
        mutate: showDashboard,
        isPending,
        variables: requestedDashboard,
    } = useHubMutation({
        mutationFn: ({ id }) => sendCommand({ type: 'show_dashboard', dashboardId: id }),
        onSuccess: (_, { name }) => toasts.showToast(`${panel.name} is showing ${name}.`),
    });

    const dashboards = panel.status?.dashboards ?? [];
    if (!panel.isOnline || dashboards.length < 2) return null;
    const selectedId = isPending ? requestedDashboard.id : panel.status.visibleDashboardId;
    return (
        <Section label="Show a dashboard">
            {dashboards.map((dashboard) => (
                <ChoiceCard
                    key={dashboard.id}
                    leading={<TemplateIcon templateId={dashboard.templateId} size={40} />}
                    title={dashboard.name}
                    badge={dashboard.isLocked ? 'Pro' : undefined}
                    isSelected={dashboard.id === selectedId}
                    onPress={() => showDashboard(dashboard)}
                />
            ))}
            <Note
                icon="info"
                text="This changes what’s on screen now, not the panel’s saved setup."
            />
        </Section>
    );
}
