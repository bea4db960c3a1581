import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import TemplateIcon from '../../../components/TemplateIcon';
import { spacing } from '../../../constants/theme';
import { getUrlHost } from '../../../utils/httpUrl';

/** A dashboard's icon, name and host, for a row. `children` go below the host. */
export default function DashboardSummary({ dashboard, children }) {
    return (
        <View style={styles.summary}>
            <TemplateIcon templateId={dashboard.templateId} />
            <View style={styles.texts}>
                <AppText variant="row" numberOfLines={2}>
                    {dashboard.name}
                </AppText>
                <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
                    {getUrlHost(dashboard.url)}
                </AppText>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    texts: { flex: 1 },
});
