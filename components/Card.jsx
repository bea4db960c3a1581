import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import Touchable from './Touchable';

/** `variant` is plain, selected or dashed. With `onPress` it takes Touchable's props. */
export default function Card({ variant = 'plain', style, ...props }) {
    const Container = props.onPress ? Touchable : View;
    return <Container style={[styles.card, styles[variant], style]} {...props} />;
}

const styles = StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
    plain: { backgroundColor: colors.surface, borderColor: colors.border },
    selected: { backgroundColor: colors.selectedFill, borderColor: colors.selectedBorder },
    dashed: { borderStyle: 'dashed', borderColor: colors.strongBorder },
});
