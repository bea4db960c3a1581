import { ActivityIndicator, Linking } from 'react-native';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import RowContent from '../../../components/RowContent';
import { colors } from '../../../constants/theme';

/** Explains why the search lists no server. */
export default function DiscoveryStatus({ status, onRetry }) {
    if (status === 'found') return null;
    if (status === 'denied') {
        return (
            <Banner
                icon="wifi-off"
                message="Duskpanel isn’t allowed to use your home network. Turn on Local Network in the system settings, or enter your remote address."
                actionLabel="Open system settings"
                onAction={() => Linking.openSettings()}
            />
        );
    }
    return (
        <Card aria-live="polite">
            {status === 'searching' ? (
                <RowContent
                    icon="wifi"
                    title="Searching…"
                    subtitle="This takes a few seconds."
                    trailing={<ActivityIndicator color={colors.accentText} aria-hidden />}
                />
            ) : (
                <RowContent
                    icon="search"
                    title="No server found"
                    subtitle="Enter its address below."
                    trailing={
                        <IconButton icon="refresh-cw" label="Search again" onPress={onRetry} />
                    }
                />
            )}
        </Card>
    );
}
