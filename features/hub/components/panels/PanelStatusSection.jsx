import Banner from '../../../../components/Banner';
import Note from '../../../../components/Note';
import Section from '../../../../components/Section';
import { describePageError } from '../../../kiosk/utils/pageErrorText';
import PanelCard from './PanelCard';

function PageErrorBanner({ pageError }) {
    const { icon, summary } = describePageError(pageError);
    return <Banner tone="error" icon={icon} message={`${pageError.host}: ${summary}`} />;
}

export default function PanelStatusSection({ panel }) {
    const liveStatus = panel.isOnline ? panel.status : null;
    return (
        <Section label="Status">
            <PanelCard panel={panel} title={panel.isOnline ? 'On screen now' : 'Last on screen'} />
            {liveStatus?.pageError && <PageErrorBanner pageError={liveStatus.pageError} />}
            {liveStatus?.displayState === null && (
                <Note
                    icon="eye-off"
                    text="This panel wakes when someone is near, so it doesn’t tell the hub whether it’s awake or in use."
                />
            )}
        </Section>
    );
}
