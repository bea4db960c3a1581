import Banner from '../../../components/Banner';
import Columns from '../../../components/Columns';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { getEffectiveConfig, isDashboardLocked } from '../../../utils/effectiveConfig';
import { formatCount } from '../../../utils/formatting';
import useIsPro from '../../subscription/hooks/useIsPro';
import { listDashboardChanges } from '../utils/configDiff';
import ImportDashboardRow from './ImportDashboardRow';
import ImportScriptsSection from './ImportScriptsSection';
import ImportSettingsSection from './ImportSettingsSection';

function getWarningText(removedCount, scriptCount) {
    const effects = [
        removedCount > 0 && `removes ${formatCount(removedCount, 'dashboard')} from this panel`,
        scriptCount > 0 && `brings ${formatCount(scriptCount, 'page script')}`,
    ].filter(Boolean);
    return effects.length > 0 ? `This setup ${effects.join(' and ')}.` : null;
}

export default function ImportSummary({ currentConfig, nextConfig, addressLogins, children }) {
    const effectiveConfig = getEffectiveConfig(nextConfig, useIsPro());
    const changes = listDashboardChanges(currentConfig, nextConfig);
    const removedCount = changes.filter(({ kind }) => kind === 'removed').length;
    const scriptedDashboards = nextConfig.dashboards.filter(({ injectScript }) => injectScript);
    const warningText = getWarningText(removedCount, scriptedDashboards.length);
    const lockedIds = nextConfig.dashboards
        .map(({ id }) => id)
        .filter((id) => isDashboardLocked(effectiveConfig, id));
    const addressLoginIds = addressLogins.map(({ dashboardId }) => dashboardId);

    const dashboardsSection = (
        <Section label="Dashboards">
            <RowGroup>
                {changes.length === 0 && <Row icon="grid" title="No dashboards" />}
                {changes.map((change) => (
                    <ImportDashboardRow
                        key={change.dashboard.id}
                        {...change}
                        isLocked={lockedIds.includes(change.dashboard.id)}
                        hasAddressLogin={addressLoginIds.includes(change.dashboard.id)}
                    />
                ))}
            </RowGroup>
            {lockedIds.length > 0 && (
                <Note icon="lock" text="Locked dashboards are kept, and open with Duskpanel Pro." />
            )}
            {addressLogins.length > 0 && (
                <Note
                    icon="key"
                    text="Logins written in an address move to this device’s keychain."
                />
            )}
        </Section>
    );

    return (
        <>
            {warningText && <Banner message={warningText} />}
            <Columns
                start={dashboardsSection}
                end={
                    <>
                        {scriptedDashboards.length > 0 && (
                            <ImportScriptsSection dashboards={scriptedDashboards} />
                        )}
                        <ImportSettingsSection
                            currentConfig={currentConfig}
                            nextConfig={nextConfig}
                        />
                        {children}
                    </>
                }
            />
        </>
    );
}
