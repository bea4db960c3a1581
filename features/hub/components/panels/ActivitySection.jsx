import Row from '../../../../components/Row';
import Section from '../../../../components/Section';
import useTimeFormat from '../../../../hooks/useTimeFormat';
import { QUERY_KEYS } from '../../constants';
import usePagedOwnerQuery from '../../hooks/usePagedOwnerQuery';
import { describeActivity } from '../../utils/activityText';
import QueryRows from '../QueryRows';

const FIRST_PAGE_SIZE = 4;
const EMPTY_ROW = {
    icon: 'activity',
    title: 'Nothing in the last 30 days',
    subtitle: 'Alerts, backups and recovered pages appear here',
};

/** The activity of `panelId`, or of all panels. With `onOpenPanel`, a row leads to its panel. */
export default function ActivitySection({ panelId, onOpenPanel }) {
    const { formatDateTime } = useTimeFormat();
    const query = usePagedOwnerQuery(
        [...QUERY_KEYS.activity, { panelId }],
        (ownerApi, page) => ownerApi.listActivity({ panelId, ...page }),
        FIRST_PAGE_SIZE,
    );

    const renderRow = (event) => (
        <Row
            key={event.id}
            {...describeActivity(event)}
            subtitle={formatDateTime(event.createdAt)}
            onPress={onOpenPanel && event.panelId ? () => onOpenPanel(event.panelId) : undefined}
        />
    );

    return (
        <Section label="Recent activity">
            <QueryRows
                query={query}
                subject="activity"
                emptyRow={EMPTY_ROW}
                renderRow={renderRow}
            />
        </Section>
    );
}
