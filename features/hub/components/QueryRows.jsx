import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { colors, spacing } from '../../../constants/theme';

/**
 * A RowGroup of the items of a plain or paged list `query`, with its loading, empty and error rows.
 * `emptyRow` holds Row props, and `children` are further rows.
 */
export default function QueryRows({ query, subject, emptyRow, renderRow, children }) {
    const retryQuery = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
        <RowGroup>
            {query.isPending && (
                <ActivityIndicator
                    aria-label={`Loading ${subject}`}
                    color={colors.accentText}
                    style={styles.spinner}
                />
            )}
            {query.data?.length === 0 && <Row {...emptyRow} />}
            {query.data?.map(renderRow)}
            {query.isError && (
                <Row
                    icon="cloud-off"
                    tone="warning"
                    title={`Couldn’t load ${subject}`}
                    subtitle="Tap to try again"
                    trailing={<Icon name="rotate-cw" />}
                    onPress={retryQuery}
                />
            )}
            {query.hasNextPage && !query.isError && (
                <Button
                    label="Show more"
                    accessibilityLabel={`Show more ${subject}`}
                    variant="text"
                    isCompact
                    isBusy={query.isFetchingNextPage}
                    onPress={query.fetchNextPage}
                />
            )}
            {children}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    spinner: { paddingVertical: spacing.xxl },
});
