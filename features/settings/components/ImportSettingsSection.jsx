import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { colors, spacing } from '../../../constants/theme';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { getEffectiveConfig } from '../../../utils/effectiveConfig';
import { parseTimeOfDay } from '../../../utils/nightWindow';
import useCameraAccess from '../../proximity/hooks/useCameraAccess';
import useIsPro from '../../subscription/hooks/useIsPro';
import { listSettingChanges } from '../utils/configDiff';

function SettingChangeRow({ label, currentText, nextText, needsPro }) {
    const description = `${label}: from ${currentText} to ${nextText}${needsPro ? ', needs Pro' : ''}`;
    return (
        <View accessible aria-label={description} style={[styles.line, styles.row]}>
            <View style={styles.line}>
                <AppText variant="chip" style={styles.text}>
                    {label}
                </AppText>
                {needsPro && <Badge label="Pro" />}
            </View>
            <View style={styles.line}>
                <AppText color={colors.secondaryText} style={styles.text}>
                    {currentText}
                </AppText>
                <Icon name="arrow-right" size={14} />
                <AppText variant="chip" color={colors.accentText} style={styles.text}>
                    {nextText}
                </AppText>
            </View>
        </View>
    );
}

export default function ImportSettingsSection({ currentConfig, nextConfig }) {
    const isPro = useIsPro();
    const { permission } = useCameraAccess();
    const { formatTime } = useTimeFormat();
    const formatClockTime = (timeText) => formatTime(parseTimeOfDay(timeText));
    const listChangesFrom = (config) => listSettingChanges(config, nextConfig, formatClockTime);

    const changes = listChangesFrom(currentConfig);
    const proChanges = isPro ? [] : listChangesFrom(getEffectiveConfig(nextConfig, false));
    const needsCamera = nextConfig.settings.proximityEnabled && permission !== 'granted';

    return (
        <Section label="Settings">
            <RowGroup>
                {changes.length === 0 && (
                    <Row icon="check" tone="active" title="Settings stay the same" />
                )}
                {changes.map(({ field, ...change }) => (
                    <SettingChangeRow
                        key={field}
                        {...change}
                        needsPro={proChanges.some((proChange) => proChange.field === field)}
                    />
                ))}
            </RowGroup>
            {needsCamera && (
                <Note
                    icon="camera"
                    text="“Wake on approach” needs the camera. Turn it on in Settings afterwards."
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexShrink: 1,
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
    },
    row: { justifyContent: 'space-between', paddingVertical: spacing.md },
    text: { flexShrink: 1 },
});
