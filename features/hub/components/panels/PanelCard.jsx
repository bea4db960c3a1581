import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import RowContent from '../../../../components/RowContent';
import TemplateIcon from '../../../../components/TemplateIcon';
import Touchable from '../../../../components/Touchable';
import { spacing } from '../../../../constants/theme';
import useInlineTimeFormat from '../../hooks/useInlineTimeFormat';
import { describeVisibleDashboard, getPanelBadge, summarizePanel } from '../../utils/panelText';
import QuickActions from './QuickActions';

/** A panel's live state with its quick actions. With `onPress`, the state is a button. */
export default function PanelCard({ panel, title, onPress }) {
    const formatTime = useInlineTimeFormat();
    const badge = getPanelBadge(panel);
    const dashboard = describeVisibleDashboard(panel);
    const summary = summarizePanel(panel, formatTime);

    const state = (
        <View style={styles.state}>
            <View style={styles.titleLine}>
                <AppText variant="heading" style={styles.title}>
                    {title}
                </AppText>
                <Badge {...badge} />
            </View>
            <RowContent
                leading={<TemplateIcon templateId={dashboard.templateId} />}
                title={dashboard.name}
                subtitle={summary}
                trailing={onPress && <Icon name="chevron-right" />}
            />
        </View>
    );

    return (
        <Card style={styles.card}>
            {onPress ? (
                <Touchable
                    label={title}
                    accessibilityHint={[badge.label, dashboard.name, summary].join(', ')}
                    onPress={onPress}
                >
                    {state}
                </Touchable>
            ) : (
                state
            )}
            <QuickActions panel={panel} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg },
    state: { gap: spacing.lg },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
