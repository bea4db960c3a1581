import Banner from '../../../../components/Banner';
import useInlineTimeFormat from '../../hooks/useInlineTimeFormat';
import { describeAlert } from '../../utils/panelText';

export default function AlertBanners({ panels }) {
    const formatTime = useInlineTimeFormat();
    return panels.flatMap(({ name, openAlerts }) =>
        openAlerts.map((alert) => (
            <Banner key={alert.id} message={describeAlert(name, alert, formatTime)} />
        )),
    );
}
