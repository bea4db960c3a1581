import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import Card from './Card';

/** A card with a divider between its direct children. */
export default function RowGroup({ children }) {
    return (
        <Card style={styles.card}>
            {Children.toArray(children).map((child, index) => (
                <View key={child.key} style={index > 0 && styles.divided}>
                    {child}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
