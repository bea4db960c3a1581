import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import DimmingPreview from './DimmingPreview';

/** A DimmingPreview with the padding of a RowGroup's child. */
export default function DimmingPreviewRow(previewProps) {
    return (
        <View style={styles.row}>
            <DimmingPreview {...previewProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
