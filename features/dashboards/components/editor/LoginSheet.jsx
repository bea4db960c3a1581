import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import FormTextField from '../../../../components/FormTextField';
import RowContent from '../../../../components/RowContent';
import { spacing } from '../../../../constants/theme';
import OptionSheet from './OptionSheet';

function LoginFields({ form, onSubmit }) {
    return (
        <>
            <FormTextField
                control={form.control}
                name="username"
                label="Username"
                kind="literal"
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.focusField('password')}
            />
            <FormTextField
                control={form.control}
                name="password"
                label="Password"
                kind="password"
                enterKeyHint="done"
                onSubmitEditing={onSubmit}
            />
        </>
    );
}

export default function LoginSheet({ form, onClose }) {
    const { values, savedUsername, isSavedLoginMissing } = form;
    const [isReplacing, setIsReplacing] = useState(Boolean(values.username || values.password));
    const showsSavedLogin = savedUsername !== undefined && !isReplacing;

    async function closeIfValid() {
        if (await form.validateFields(['username', 'password'])) onClose();
    }

    function removeLogin() {
        form.removeLogin();
        onClose();
    }

    return (
        <OptionSheet
            title="Page login"
            explanation="For a page that asks for Basic authentication. The login stays in this device’s keychain and goes to this dashboard’s host only."
            onClose={onClose}
        >
            {showsSavedLogin ? (
                <Card>
                    <RowContent
                        icon="user"
                        title={savedUsername}
                        subtitle="A saved password is never shown"
                    />
                </Card>
            ) : (
                <LoginFields form={form} onSubmit={closeIfValid} />
            )}
            <View style={styles.actions}>
                {showsSavedLogin ? (
                    <Button
                        label="Replace login"
                        variant="secondary"
                        onPress={() => setIsReplacing(true)}
                    />
                ) : (
                    <Button label="Done" onPress={closeIfValid} />
                )}
                {(savedUsername !== undefined || isSavedLoginMissing) && (
                    <Button label="Remove login" variant="destructive" onPress={removeLogin} />
                )}
            </View>
        </OptionSheet>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.sm },
});
