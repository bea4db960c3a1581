import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import useScreenPadding from '../../../hooks/useScreenPadding';

export default function BackToDashboardButton({ onPress }) {
    const { bottom } = useScreenPadding(false);
    return (
        <Button
            label="Back to dashboard"
            icon="corner-up-left"
            isCompact
            onPress={onPress}
            style={[styles.button, { bottom }]}
        />
    );
}

const styles = StyleSheet.create({
    button: { position: 'absolute', alignSelf: 'center' },
});
