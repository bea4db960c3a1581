import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import useLayoutMetrics from '../hooks/useLayoutMetrics';

/** Shows `start` and `end` side by side in a wide window, and stacked otherwise. */
export default function Columns({ start, end, startFlex = 1 }) {
    const { hasTwoColumns } = useLayoutMetrics();
    return (
        <View style={hasTwoColumns ? styles.sideBySide : styles.stack}>
            <View style={[styles.stack, hasTwoColumns && { flex: startFlex }]}>{start}</View>
            <View style={[styles.stack, hasTwoColumns && styles.endColumn]}>{end}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.xl },
    sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
    endColumn: { flex: 1 },
});
