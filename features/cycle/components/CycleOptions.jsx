import { StyleSheet, View } from 'react-native';

import ChoiceCard from '../../../components/ChoiceCard';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { spacing } from '../../../constants/theme';
import useCycleUpdate from '../hooks/useCycleUpdate';

const DIM_MODES = {
    applyAcrossCycle: {
        icon: 'sunset',
        title: 'Dim as usual',
        subtitle: 'One idle timer for the whole cycle',
    },
    disabledWhileCycling: {
        icon: 'sun',
        title: 'Stay bright',
        subtitle: 'No dimming, even at night or when nobody is near',
    },
};

export default function CycleOptions({ dimMode, preload }) {
    const updateCycle = useCycleUpdate();
    const updateFields = (fields) => updateCycle((cycle) => ({ ...cycle, ...fields }));

    return (
        <Section label="While cycling">
            <View role="radiogroup" aria-label="Dimming while cycling" style={styles.choices}>
                {Object.entries(DIM_MODES).map(([mode, content]) => (
                    <ChoiceCard
                        key={mode}
                        {...content}
                        isSelected={mode === dimMode}
                        onPress={() => updateFields({ dimMode: mode })}
                    />
                ))}
            </View>
            <RowGroup>
                <SwitchRow
                    icon="layers"
                    title="Keep pages loaded"
                    subtitle={
                        preload ? 'Switches with no loading flash' : 'Each page loads on its turn'
                    }
                    isOn={preload}
                    onChange={(isOn) => updateFields({ preload: isOn })}
                />
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    choices: { gap: spacing.md },
});
