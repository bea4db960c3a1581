import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { MONOSPACE_FONT } from '../../../components/monospaceFont';
import Note from '../../../components/Note';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import useProGate from '../../subscription/hooks/useProGate';

export default function ImportScriptsSection({ dashboards }) {
    const { badge } = useProGate();
    const [openDashboard, setOpenDashboard] = useState(null);
    return (
        <Section label="Page scripts">
            <RowGroup>
                {dashboards.map((dashboard) => (
                    <Row
                        key={dashboard.id}
                        icon="code"
                        tone="warning"
                        title={`Script for ${dashboard.name}`}
                        subtitle="Read it before you apply"
                        badge={badge}
                        onPress={() => setOpenDashboard(dashboard)}
                    />
                ))}
            </RowGroup>
            <Note
                icon="shield"
                text="A script can do anything you can do on its page. Only apply a setup that you trust."
            />
            {openDashboard && (
                <Sheet
                    title={`Script for ${openDashboard.name}`}
                    onClose={() => setOpenDashboard(null)}
                >
                    <Card>
                        <AppText selectable style={styles.script}>
                            {openDashboard.injectScript}
                        </AppText>
                    </Card>
                </Sheet>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    script: { fontFamily: MONOSPACE_FONT },
});
