import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../../constants/theme';
import PanelCard from './PanelCard';

// From this width, two cards have room for their three buttons beside the side rail.
const TWO_COLUMN_WIDTH = 800;

export default function PanelGrid({ panels, onOpenPanel }) {
    const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_WIDTH;
    return (
        <View style={styles.grid}>
            {panels.map((panel) => (
                <View key={panel.id} style={[styles.cell, hasTwoColumns && styles.halfWidth]}>
                    <PanelCard
                        panel={panel}
                        title={panel.name}
                        onPress={() => onOpenPanel(panel.id)}
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.lg,
        marginHorizontal: -spacing.md,
    },
    cell: { width: '100%', paddingHorizontal: spacing.md },
    halfWidth: { width: '50%' },
});
