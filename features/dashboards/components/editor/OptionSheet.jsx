import AppText from '../../../../components/AppText';
import Sheet from '../../../../components/Sheet';
import { colors } from '../../../../constants/theme';

/** The frame of an editor option: its explanation above its controls. */
export default function OptionSheet({ title, explanation, onClose, children }) {
    return (
        <Sheet title={title} onClose={onClose}>
            <AppText color={colors.secondaryText}>{explanation}</AppText>
            {children}
        </Sheet>
    );
}
