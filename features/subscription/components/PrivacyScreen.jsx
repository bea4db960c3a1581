import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { APP_STORE } from '../utils/appStore';

const STATEMENTS = [
    {
        icon: 'shield',
        title: 'We collect nothing',
        text: 'Duskpanel has no analytics, no adverts and no cloud service. Your settings stay on this device, and your sign-ins stay in its keychain.',
    },
    {
        icon: 'wifi',
        title: 'What the app connects to',
        text: `Your dashboards, your Home Assistant and ${APP_STORE.name}. If you pair with a hub of your own, it receives this panel’s status and backups.`,
    },
    {
        icon: 'camera',
        title: 'The camera',
        text: 'It runs only if you turn on “Wake on approach”. Each frame is checked for a face on this device and then discarded. Nobody is identified.',
    },
    {
        icon: 'credit-card',
        title: 'Payments',
        text: `You pay through ${APP_STORE.name}. Duskpanel never sees your name or payment details.`,
    },
];

export default function PrivacyScreen() {
    return (
        <Screen title="Privacy">
            <RowGroup>
                {STATEMENTS.map(({ icon, title, text }) => (
                    <Row key={title} icon={icon} title={title}>
                        <AppText color={colors.secondaryText}>{text}</AppText>
                    </Row>
                ))}
            </RowGroup>
        </Screen>
    );
}
