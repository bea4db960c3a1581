import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import TemplateIcon from '../../../components/TemplateIcon';
import { spacing } from '../../../constants/theme';
import { getUrlHost } from '../../../utils/httpUrl';

/** A read-only dashboard in a RowGroup. `children` are its badges. */
export default function DashboardDetailRow({ dashboard, detail, children }) {
    return (
        <View accessible testID={`dashboard-${dashboard.id}`} style={styles.row}>
            <TemplateIcon templateId={dashboard.templateId} size={40} />
            <View style={styles.texts}>
                <AppText variant="row">{dashboard.name}</AppText>
                <AppText variant="secondary">{getUrlHost(dashboard.url)}</AppText>
                <View style={styles.badges}>
                    {children}
                    {detail ? (
                        <AppText variant="secondary" style={styles.detail}>
                            {detail}
                        </AppText>
                    ) : null}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
    texts: { flex: 1 },
    badges: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.sm,
        marginTop: spacing.sm,
    },
    detail: { flexShrink: 1 },
});
