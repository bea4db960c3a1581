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

/** A panel's live status with its quick actions. With `onPress`, the status is a button. */
export default function PanelCard({ panel, title, onPress }) {
    const formatTime = useInlineTimeFormat();
    const badge = getPanelBadge(panel);
    const dashboard = describeVisibleDashboard(panel);
    const summary = summarizePanel(panel, formatTime);

    const statusView = (
        <View style={styles.statusView}>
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
                    {statusView}
                </Touchable>
            ) : (
                statusView
            )}
            <QuickActions panel={panel} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.lg },
    statusView: { gap: spacing.lg },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
