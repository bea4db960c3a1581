import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConfirmationSheet from '../../../components/ConfirmationSheet';
import IconCircle from '../../../components/IconCircle';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import StatusMessage from '../../../components/StatusMessage';
import { spacing } from '../../../constants/theme';
import useServices from '../../../hooks/useServices';
import useTimeFormat from '../../../hooks/useTimeFormat';

const COLLAPSED_ENTRY_COUNT = 20;
const ICONS_BY_LEVEL = {
    info: { name: 'info' },
    error: { name: 'alert-triangle', tone: 'warning' },
};

function EventRow({ entry, timeText }) {
    const { level, source, message, repeatCount } = entry;
    const details = [source, timeText, repeatCount > 1 && `${repeatCount} times`].filter(Boolean);
    return (
        <View accessible style={styles.event}>
            <IconCircle {...ICONS_BY_LEVEL[level]} />
            <View style={styles.texts}>
                <AppText>{message}</AppText>
                <AppText variant="secondary">{details.join(' · ')}</AppText>
            </View>
        </View>
    );
}

function EventList({ entries, onClear }) {
    const { formatDateTime } = useTimeFormat();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
    return (
        <>
            <RowGroup>
                {visibleEntries.map((entry) => (
                    <EventRow
                        key={entry.id}
                        entry={entry}
                        timeText={formatDateTime(entry.loggedAt)}
                    />
                ))}
            </RowGroup>
            {visibleEntries.length < entries.length && (
                <Button
                    label={`Show all ${entries.length} events`}
                    variant="text"
                    onPress={() => setIsExpanded(true)}
                />
            )}
            <Button label="Clear events" icon="trash-2" variant="secondary" onPress={onClear} />
        </>
    );
}

export default function DiagnosticsEventsSection() {
    const { debugLog } = useServices();
    const entries = useStore(debugLog, (state) => state.entries);
    const [isConfirming, setIsConfirming] = useState(false);
    const closeSheet = () => setIsConfirming(false);

    function clearEntries() {
        closeSheet();
        debugLog.clearEntries();
    }

    return (
        <Section label="Recent events">
            {entries.length > 0 ? (
                <EventList entries={entries} onClear={() => setIsConfirming(true)} />
            ) : (
                <Card>
                    <StatusMessage
                        icon="check"
                        tone="active"
                        title="Nothing to report"
                        message="Look here if a page ever misbehaves. Failed loads, recoveries and script errors are all listed."
                    />
                </Card>
            )}
            {isConfirming && (
                <ConfirmationSheet
                    title="Clear all events?"
                    onClose={closeSheet}
                    message="They can’t be brought back. Share the report first if you’re asking someone for help."
                    confirmLabel="Clear"
                    onConfirm={clearEntries}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    event: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
    texts: { flex: 1 },
});
