import Card from '../../../../components/Card';
import Note from '../../../../components/Note';
import RowContent from '../../../../components/RowContent';
import Section from '../../../../components/Section';
import { describePageError } from '../../../kiosk/utils/pageErrorText';
import PanelCard from './PanelCard';

function PanelPageErrorCard({ pageError }) {
    const { icon, summary } = describePageError(pageError);
    return (
        <Card>
            <RowContent icon={icon} tone="error" title={summary} subtitle={pageError.host} />
        </Card>
    );
}

export default function PanelStatusSection({ panel }) {
    const liveStatus = panel.isOnline ? panel.status : null;
    return (
        <Section label="Status">
            <PanelCard panel={panel} title={panel.isOnline ? 'On screen now' : 'Last on screen'} />
            {liveStatus?.pageError && <PanelPageErrorCard pageError={liveStatus.pageError} />}
            {liveStatus?.displayState === null && (
                <Note
                    icon="eye-off"
                    text="This panel wakes when someone is near, so it doesn’t tell the hub whether it’s awake or in use."
                />
            )}
        </Section>
    );
}
