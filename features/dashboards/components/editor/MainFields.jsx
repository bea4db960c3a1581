import Banner from '../../../../components/Banner';
import FormTextField from '../../../../components/FormTextField';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import TemplateIcon from '../../../../components/TemplateIcon';
import { TEMPLATES } from '../../../../constants/templates';
import LoginWarnings from './LoginWarnings';

function getAddressHint(addressText, url) {
    const typedText = addressText.trim();
    const isAsTyped = url === typedText || url === `${typedText}/`;
    return url && !isAsTyped ? `Opens ${url}` : undefined;
}

export default function MainFields({ form, onOpenSheet }) {
    const { control, values, address, savedDashboard } = form;
    const template = TEMPLATES[values.templateId];

    return (
        <>
            <Section label="Template">
                <RowGroup>
                    <Row
                        leading={<TemplateIcon templateId={values.templateId} />}
                        title={template.name}
                        subtitle={template.settingsSummary}
                        onPress={() => onOpenSheet('template')}
                    />
                </RowGroup>
            </Section>
            <FormTextField
                control={control}
                name="name"
                label="Name"
                selectTextOnFocus={!savedDashboard}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.focusField('address')}
            />
            <FormTextField
                control={control}
                name="address"
                label="Address"
                kind="address"
                icon="link"
                placeholder={template.exampleAddress}
                hint={getAddressHint(values.address, address.url)}
                enterKeyHint="done"
                onEndEditing={form.moveLoginFromAddress}
            />
            <LoginWarnings form={form} />
            {template.tip && <Banner tone="accent" message={template.tip} />}
        </>
    );
}
