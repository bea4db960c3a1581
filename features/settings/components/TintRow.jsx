import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '../../../components/Row';
import { colors } from '../../../constants/theme';
import useServices from '../../../hooks/useServices';
import useEffectiveConfig from '../../subscription/hooks/useEffectiveConfig';
import useProGate from '../../subscription/hooks/useProGate';
import { findTintPreset, formatTintName, TINT_PRESETS } from '../utils/tint';
import CustomTintSheet from './CustomTintSheet';
import TintSwatch from './TintSwatch';
import TintSwatchRow from './TintSwatchRow';

export default function TintRow() {
    const { updateSettings } = useServices().configStore;
    const { settings } = useEffectiveConfig();
    const { badge, requirePro } = useProGate();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const preset = findTintPreset(settings.overlayColor);
    const saveColor = (overlayColor) => updateSettings({ overlayColor });

    return (
        <Row
            icon="droplet"
            title="Tint"
            badge={badge}
            value={formatTintName(settings.overlayColor)}
        >
            <View role="radiogroup" aria-label="Tint" style={styles.swatches}>
                <TintSwatchRow
                    tints={TINT_PRESETS}
                    selectedColor={preset?.color}
                    onSelect={requirePro(saveColor)}
                >
                    <TintSwatch
                        name="Custom colour"
                        icon="edit-2"
                        color={preset ? colors.raisedSurface : settings.overlayColor}
                        isSelected={!preset}
                        onPress={requirePro(() => setIsSheetOpen(true))}
                    />
                </TintSwatchRow>
            </View>
            {isSheetOpen && (
                <CustomTintSheet
                    settings={settings}
                    onSave={saveColor}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    swatches: { maxWidth: 324 },
});
