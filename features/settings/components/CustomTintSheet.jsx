import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import Button from '../../../components/Button';
import Confirmation from '../../../components/Confirmation';
import DimmingPreview from '../../../components/DimmingPreview';
import FormTextField from '../../../components/FormTextField';
import Sheet from '../../../components/Sheet';
import { spacing } from '../../../constants/theme';
import useInactivityExemption from '../../../hooks/useInactivityExemption';
import { formatHexColor, isLightColor, TINT_PALETTE, tintTextSchema } from '../utils/tint';
import TintSwatchRow from './TintSwatchRow';

const formSchema = z.object({ color: tintTextSchema });

/** Chooses any overlay colour, from a palette or by typing. `onSave` resolves whether it saved. */
export default function CustomTintSheet({ settings, onSave, onClose }) {
    const { control, formState, handleSubmit, setError, setValue } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { color: formatHexColor(settings.overlayColor) },
    });
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const colorText = useWatch({ control, name: 'color' });
    const previewColor = tintTextSchema.safeParse(colorText).data ?? settings.overlayColor;
    useInactivityExemption(formState.isDirty);

    const submitColor = handleSubmit(async ({ color }) => {
        if (await onSave(color)) {
            onClose();
        } else {
            // The sheet covers the config store's own toast.
            setError('color', { message: 'Couldn’t save. Free up some storage and try again.' });
        }
    });
    const requestClose = () => (formState.isDirty ? setIsConfirmingDiscard(true) : onClose());
    const resumeEditing = () => setIsConfirmingDiscard(false);

    if (isConfirmingDiscard) {
        return (
            <Sheet title="Discard this colour?" onClose={resumeEditing}>
                <Confirmation
                    message="The panel will keep its current tint."
                    confirmLabel="Discard"
                    cancelLabel="Keep editing"
                    onConfirm={onClose}
                    onCancel={resumeEditing}
                />
            </Sheet>
        );
    }
    return (
        <Sheet title="Custom tint" onClose={requestClose}>
            <DimmingPreview dimLevel={settings.dimLevel} overlayColor={previewColor} />
            <View role="radiogroup" aria-label="Palette" style={styles.palette}>
                {TINT_PALETTE.map((tints) => (
                    <TintSwatchRow
                        key={tints[0].name}
                        tints={tints}
                        selectedColor={previewColor}
                        onSelect={(color) =>
                            setValue('color', color, { shouldDirty: true, shouldValidate: true })
                        }
                    />
                ))}
            </View>
            <FormTextField
                control={control}
                name="color"
                label="Colour"
                kind="literal"
                hint={
                    isLightColor(previewColor)
                        ? 'A colour this light keeps the panel glowing in a dark room.'
                        : 'A hex code, a name or rgb(51, 20, 0)'
                }
                enterKeyHint="done"
                onSubmitEditing={submitColor}
            />
            <Button label="Use this colour" isBusy={formState.isSubmitting} onPress={submitColor} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    palette: { gap: spacing.md },
});
