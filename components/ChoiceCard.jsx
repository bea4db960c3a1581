import { colors } from '../constants/theme';
import Card from './Card';
import Icon from './Icon';
import RowContent from './RowContent';

/** One option of a single choice, with RowContent's props. */
export default function ChoiceCard({ isSelected, onPress, disabled, ...content }) {
    return (
        <Card
            variant={isSelected ? 'selected' : 'plain'}
            role="radio"
            label={content.title}
            accessibilityHint={content.subtitle}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={onPress}
        >
            <RowContent
                {...content}
                trailing={
                    <Icon
                        name={isSelected ? 'check-circle' : 'circle'}
                        size={22}
                        color={isSelected ? colors.accentText : colors.secondaryText}
                    />
                }
            />
        </Card>
    );
}
