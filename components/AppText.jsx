import { StyleSheet, Text } from 'react-native';

import { typography } from '../constants/theme';

/** Text in one of the theme's `typography` variants. */
export default function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
    return (
        <Text
            style={[typography[variant], color && { color }, isCentered && styles.centered, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
});
