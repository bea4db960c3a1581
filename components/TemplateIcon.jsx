import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { TEMPLATES } from '../constants/templates';
import { applyAlpha, radii } from '../constants/theme';
import Icon from './Icon';

const LOGOS = {
    homeauto: require('simple-icons/icons/homeassistant.svg'),
    graphs: require('simple-icons/icons/grafana.svg'),
    dash1: require('simple-icons/icons/homepage.svg'),
    dash2: require('simple-icons/icons/homarr.svg'),
    dash4: require('simple-icons/icons/glance.svg'),
    dash5: require('simple-icons/icons/nodered.svg'),
};
const FEATHER_ICONS = { dash3: 'grid', custom: 'globe' };

/** A template's logo on a tile in its brand colour. */
export default function TemplateIcon({ templateId, size = 48, style }) {
    const { color } = TEMPLATES[templateId];
    const logoSize = Math.round(size * 0.55);
    const tileStyle = { width: size, height: size, backgroundColor: applyAlpha(color, 0.14) };
    return (
        <View style={[styles.tile, tileStyle, style]} aria-hidden>
            {LOGOS[templateId] ? (
                <Image
                    source={LOGOS[templateId]}
                    tintColor={color}
                    style={{ width: logoSize, height: logoSize }}
                />
            ) : (
                <Icon name={FEATHER_ICONS[templateId]} size={logoSize} color={color} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
