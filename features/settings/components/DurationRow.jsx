import DurationPicker from '../../../components/DurationPicker';
import Row from '../../../components/Row';
import { formatDuration } from '../../../utils/formatting';

/** A Row with a DurationPicker, whose props it takes, followed by `children`. */
export default function DurationRow({ icon, title, subtitle, value, children, ...pickerProps }) {
    return (
        <Row icon={icon} title={title} subtitle={subtitle} value={formatDuration(value)}>
            <DurationPicker label={title} value={value} {...pickerProps} />
            {children}
        </Row>
    );
}
