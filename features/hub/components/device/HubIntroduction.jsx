import { z } from 'zod';

import Columns from '../../../../components/Columns';
import FormTextField from '../../../../components/FormTextField';
import Note from '../../../../components/Note';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import { colors } from '../../../../constants/theme';
import useHub from '../../hooks/useHub';
import useHubForm from '../../hooks/useHubForm';
import { hubUrlSchema } from '../../utils/hubFieldSchemas';
import FormActions from '../FormActions';
import HubSummaryCard from './HubSummaryCard';

const schema = z.object({ hubUrl: hubUrlSchema });

export default function HubIntroduction() {
    const { hubActions } = useHub();
    const form = useHubForm({
        schema,
        defaultValues: { hubUrl: '' },
        fallbackFieldName: 'hubUrl',
        onSubmit: ({ hubUrl }) => hubActions.connectHub(hubUrl),
    });

    return (
        <Columns
            start={
                <HubSummaryCard
                    title="All your panels in one place"
                    message="A hub is a small server that you run at home. It’s free and optional: this panel works fully without one."
                />
            }
            end={
                <>
                    <FormTextField
                        control={form.control}
                        name="hubUrl"
                        label="Hub address"
                        kind="address"
                        icon="server"
                        placeholder="hub.local:8700"
                        returnKeyType="go"
                        onSubmitEditing={form.submitForm}
                    />
                    <FormActions form={form} label="Continue" />
                    <Section label="What a hub adds">
                        <RowGroup>
                            <Row
                                icon="bell"
                                title="Know when a panel stops"
                                subtitle="Offline, a failing page or a low battery"
                            />
                            <Row
                                icon="smartphone"
                                title="Control it from your phone"
                                subtitle="Wake, dim, reload or switch dashboards"
                            />
                            <Row
                                icon="download-cloud"
                                title="Replace a tablet in a minute"
                                subtitle="Restore its setup from a backup"
                            />
                        </RowGroup>
                        <Note
                            icon="shield"
                            iconColor={colors.active}
                            text="Dashboard sign-ins, the camera and presence never reach the hub."
                        />
                    </Section>
                </>
            }
        />
    );
}
