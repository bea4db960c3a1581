import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import Icon from './Icon';
import RowContent from './RowContent';
import Touchable from './Touchable';

/**
 * One line of a RowGroup, with RowContent's props. With `onPress` it is a control that is labelled
 * by its title. `children` are further controls below the line.
 */
export default function Row({ onPress, role, isChecked, disabled, children, ...content }) {
    return (
        <View>
            {onPress ? (
                <Touchable
                    role={role}
                    label={content.title}
                    accessibilityHint={[content.badge, content.value, content.subtitle]
                        .filter(Boolean)
                        .join(', ')}
                    aria-checked={isChecked}
                    disabled={disabled}
                    onPress={onPress}
                    style={[styles.line, disabled && styles.readable]}
                >
                    <RowContent trailing={<Icon name="chevron-right" />} {...content} />
                </Touchable>
            ) : (
                <View style={styles.line}>
                    <RowContent {...content} />
                </View>
            )}
            {children ? <View style={styles.controls}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { paddingVertical: 14 },
    // A disabled row's subtitle gives the reason, so it keeps its contrast.
    readable: { opacity: 1 },
    controls: { gap: spacing.md, marginTop: -spacing.xs, paddingBottom: spacing.lg },
});
