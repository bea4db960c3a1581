import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { tones } from '../../../../constants/theme';

/** A wall panel, the hub and a phone. `panelLinkTone` colours the panel's link to the hub. */
export default function HubDiagram({ height, panelLinkTone = 'accent' }) {
    return (
        <View style={{ height }} aria-hidden>
            <Image
                source={require('../../assets/hub-diagram.svg')}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
            />
            <Image
                source={require('../../assets/hub-panel-link.svg')}
                contentFit="contain"
                tintColor={tones[panelLinkTone].text}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}
