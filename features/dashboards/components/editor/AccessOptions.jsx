import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import SwitchRow from '../../../../components/SwitchRow';
import HomeAssistantRow from './HomeAssistantRow';

function describeLogin({ values, errors, savedUsername, isSavedLoginMissing }) {
    const error = errors.username ?? errors.password;
    const username = values.username.trim();
    if (error) return { tone: 'error', subtitle: error.message };
    if (username && !values.password) return { subtitle: `${username}, with no password` };
    if (username || savedUsername) return { subtitle: `Signs in as ${username || savedUsername}` };
    if (isSavedLoginMissing) {
        return { tone: 'warning', subtitle: 'Not on this device. Enter it again.' };
    }
    return { subtitle: 'For Basic authentication' };
}

export default function AccessOptions({ form, onOpenSheet }) {
    const { values, address, savedDashboard } = form;
    const isHostPublic = !address.error && !address.isLocal;
    const isHomeAssistant =
        values.templateId === 'homeauto' || Boolean(savedDashboard?.credentialRef);

    return (
        <Section label="Access">
            <RowGroup>
                {isHomeAssistant && (
                    <HomeAssistantRow
                        savedDashboard={savedDashboard}
                        hasOriginChanged={address.hasOriginChanged}
                    />
                )}
                <Row
                    icon="key"
                    title="Page login"
                    {...describeLogin(form)}
                    onPress={() => onOpenSheet('login')}
                />
                <SwitchRow
                    icon="shield-off"
                    title="Ignore TLS errors"
                    subtitle={
                        isHostPublic
                            ? 'Off, as this address isn’t on your local network'
                            : 'Local addresses only'
                    }
                    disabled={isHostPublic}
                    isOn={values.allowInsecureLocal && !isHostPublic}
                    onChange={(isOn) => form.updateValues({ allowInsecureLocal: isOn })}
                />
            </RowGroup>
        </Section>
    );
}
