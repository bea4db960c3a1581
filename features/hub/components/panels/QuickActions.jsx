import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import { spacing } from '../../../../constants/theme';
import useServices from '../../../../hooks/useServices';
import useHubMutation from '../../hooks/useHubMutation';
import usePanelActions from '../../hooks/usePanelActions';

const QUICK_ACTIONS = [
    { type: 'wake_display', label: 'Wake', icon: 'sun', outcome: 'is awake' },
    { type: 'dim_display', label: 'Dim', icon: 'moon', outcome: 'is dimmed' },
    { type: 'reload_dashboard', label: 'Reload', icon: 'rotate-cw', outcome: 'is reloading' },
];

function CommandButton({ panel, type, label, icon, outcome }) {
    const { toasts } = useServices();
    const { sendCommand } = usePanelActions(panel.id);
    const { mutate, isPending } = useHubMutation({
        mutationFn: () => sendCommand({ type }),
        onSuccess: () => toasts.showToast(`${panel.name} ${outcome}.`),
    });
    return (
        <Button
            label={label}
            accessibilityLabel={`${label} ${panel.name}`}
            icon={icon}
            variant="secondary"
            isCompact
            isBusy={isPending}
            disabled={!panel.isOnline}
            onPress={mutate}
            style={styles.button}
        />
    );
}

export default function QuickActions({ panel }) {
    return (
        <View style={styles.actions}>
            {QUICK_ACTIONS.map((action) => (
                <CommandButton key={action.type} panel={panel} {...action} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
