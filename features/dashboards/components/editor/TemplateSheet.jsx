import { StyleSheet, View } from 'react-native';

import ChoiceCard from '../../../../components/ChoiceCard';
import Sheet from '../../../../components/Sheet';
import TemplateIcon from '../../../../components/TemplateIcon';
import { TEMPLATES } from '../../../../constants/templates';
import { spacing } from '../../../../constants/theme';
import { getTemplateChanges } from '../../utils/dashboardForm';

export default function TemplateSheet({ form, onClose }) {
    function selectTemplate(templateId) {
        form.updateValues(getTemplateChanges(form.values, templateId));
        onClose();
    }

    return (
        <Sheet title="Template" onClose={onClose}>
            <View role="radiogroup" aria-label="Template" style={styles.choices}>
                {Object.entries(TEMPLATES).map(([templateId, { name, settingsSummary }]) => (
                    <ChoiceCard
                        key={templateId}
                        leading={<TemplateIcon templateId={templateId} size={40} />}
                        title={name}
                        subtitle={settingsSummary}
                        isSelected={templateId === form.values.templateId}
                        onPress={() => selectTemplate(templateId)}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choices: { gap: spacing.sm },
});
