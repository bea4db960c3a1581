import Banner from '../../../../components/Banner';
import FormTextField from '../../../../components/FormTextField';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import TemplateIcon from '../../../../components/TemplateIcon';
import { TEMPLATES } from '../../../../constants/templates';
import { getUrlHost } from '../../../../utils/httpUrl';

function getAddressHint(addressText, url) {
    const typedText = addressText.trim();
    const isAsTyped = url === typedText || url === `${typedText}/`;
    return url && !isAsTyped ? `Opens ${url}` : undefined;
}

export default function MainFields({ form, onOpenSheet }) {
    const { control, values, address, savedDashboard } = form;
    const template = TEMPLATES[values.templateId];
    const losesLogin =
        address.hasOriginChanged && Boolean(savedDashboard.credentialRef ?? values.basicLoginRef);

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
            {losesLogin && (
                <Banner
                    message={`The saved login belongs to ${getUrlHost(savedDashboard.url)}. Saving this address removes it, so you’ll need to sign in again.`}
                />
            )}
            {template.tip && <Banner tone="accent" message={template.tip} />}
        </>
    );
}
