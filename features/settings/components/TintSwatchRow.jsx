import { StyleSheet, View } from 'react-native';

import TintSwatch from './TintSwatch';

/** A line of swatches for `tints`, each a `{ name, color }`, followed by `children`. */
export default function TintSwatchRow({ tints, selectedColor, onSelect, children }) {
    return (
        <View style={styles.row}>
            {tints.map(({ name, color }) => (
                <TintSwatch
                    key={name}
                    name={name}
                    color={color}
                    isSelected={color === selectedColor}
                    onPress={() => onSelect(color)}
                />
            ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
