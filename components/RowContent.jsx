import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import AppText from './AppText';
import Badge from './Badge';
import IconCircle from './IconCircle';

/** The line that rows and cards share: `icon` or `leading`, texts, then `value` and `trailing`. */
export default function RowContent({
    icon,
    tone,
    leading,
    title,
    subtitle,
    badge,
    value,
    trailing,
}) {
    return (
        <View style={styles.line}>
            {icon ? <IconCircle name={icon} tone={tone} /> : leading}
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <AppText
                        variant="row"
                        color={tone === 'error' ? colors.errorText : undefined}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    {badge ? <Badge label={badge} /> : null}
                </View>
                {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
            </View>
            {value ? (
                <AppText variant="button" color={colors.accentText}>
                    {value}
                </AppText>
            ) : null}
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
    },
    title: { flexShrink: 1, minWidth: 0 },
});
