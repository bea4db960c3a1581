import { ActivityIndicator } from 'react-native';

import AppText from '../../../components/AppText';
import TemplateIcon from '../../../components/TemplateIcon';
import { colors } from '../../../constants/theme';
import PageCover from './PageCover';

export default function LoadingCover({ dashboard }) {
    return (
        <PageCover>
            <TemplateIcon templateId={dashboard.templateId} size={72} />
            <AppText variant="heading" isCentered>
                Opening {dashboard.name}
            </AppText>
            <ActivityIndicator color={colors.accentText} aria-hidden />
        </PageCover>
    );
}
