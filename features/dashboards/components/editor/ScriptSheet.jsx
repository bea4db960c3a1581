import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import FormTextField from '../../../../components/FormTextField';
import { MONOSPACE_FONT } from '../../../../components/monospaceFont';
import { MAX_SCRIPT_BYTES } from '../../../../constants/limits';
import { colors, spacing, typography } from '../../../../constants/theme';
import { getByteLength } from '../../../../utils/byteLength';
import OptionSheet from './OptionSheet';

// Rounding up keeps a script that is one byte too large from reading as within the limit.
const formatKilobytes = (byteCount) => `${Math.ceil(byteCount / 100) / 10} kB`;

export default function ScriptSheet({ form, onClose }) {
    const byteCount = getByteLength(form.values.injectScript);

    async function closeIfValid() {
        if (await form.validateFields('injectScript')) onClose();
    }

    return (
        <OptionSheet
            title="Page script"
            explanation="JavaScript that runs after each load, on this dashboard’s own host only. Its errors appear in Diagnostics."
            onClose={onClose}
        >
            <View>
                <FormTextField
                    control={form.control}
                    name="injectScript"
                    label="Script"
                    kind="literal"
                    multiline
                    // iOS turns off smart quotes and dashes only for this keyboard.
                    keyboardType="ascii-capable"
                    smartInsertDelete={false}
                    placeholder="document.querySelector('nav').remove();"
                    inputStyle={styles.input}
                />
                <AppText
                    variant="caption"
                    color={byteCount > MAX_SCRIPT_BYTES ? colors.errorText : undefined}
                    style={styles.counter}
                >
                    {formatKilobytes(byteCount)} of {formatKilobytes(MAX_SCRIPT_BYTES)}
                </AppText>
            </View>
            <Button label="Done" onPress={closeIfValid} />
        </OptionSheet>
    );
}

const styles = StyleSheet.create({
    input: {
        height: 200,
        paddingTop: spacing.md,
        paddingBottom: spacing.md,
        verticalAlign: 'top',
        fontFamily: MONOSPACE_FONT,
        fontSize: typography.secondary.fontSize,
        lineHeight: typography.chip.lineHeight,
    },
    counter: { position: 'absolute', top: 0, right: spacing.xs },
});
