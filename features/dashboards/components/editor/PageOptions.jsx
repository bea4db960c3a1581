import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import SwitchRow from '../../../../components/SwitchRow';
import { TEMPLATES } from '../../../../constants/templates';
import useConfig from '../../../../hooks/useConfig';
import { formatCount, formatDuration } from '../../../../utils/formatting';
import useProGate from '../../../subscription/hooks/useProGate';

function describeScript({ injectScript, templateId }, isPro) {
    const template = TEMPLATES[templateId];
    if (injectScript.trim() === '') return 'Hide menus or force dark mode';
    if (injectScript === template.injectScript) {
        return `${isPro ? 'Hides' : 'Can hide'} ${template.name}’s menus`;
    }
    const lineCountText = formatCount(injectScript.trim().split('\n').length, 'line');
    return isPro
        ? `${lineCountText}, run after each load`
        : `${lineCountText}, kept but not running`;
}

export default function PageOptions({ form, onOpenSheet }) {
    const { idleSec } = useConfig().settings;
    const { isPro, badge, requirePro } = useProGate();
    const { idleSecondsOverride, reloadIntervalSec, returnToStartPage } = form.values;
    const scriptError = form.errors.injectScript?.message;

    return (
        <Section label="Options">
            <RowGroup>
                <Row
                    icon="clock"
                    title="Dim after"
                    subtitle={
                        idleSecondsOverride
                            ? formatDuration(idleSecondsOverride)
                            : `Same as Settings (${formatDuration(idleSec)})`
                    }
                    onPress={() => onOpenSheet('idle')}
                />
                <Row
                    icon="rotate-cw"
                    title="Timed reload"
                    subtitle={
                        reloadIntervalSec ? `Every ${formatDuration(reloadIntervalSec)}` : 'Off'
                    }
                    onPress={() => onOpenSheet('reload')}
                />
                <SwitchRow
                    icon="corner-up-left"
                    title="Return to start page"
                    subtitle="When the panel is idle"
                    isOn={returnToStartPage}
                    onChange={(isOn) => form.updateValues({ returnToStartPage: isOn })}
                />
                <Row
                    icon="code"
                    tone={scriptError && 'error'}
                    title="Page script"
                    badge={badge}
                    subtitle={scriptError ?? describeScript(form.values, isPro)}
                    onPress={requirePro(() => onOpenSheet('script'))}
                />
            </RowGroup>
        </Section>
    );
}
