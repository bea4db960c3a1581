import { useRouter } from 'expo-router';

import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import useHubState from '../../hooks/useHubState';
import DeviceBackupRow from './DeviceBackupRow';
import UnpairDeviceRow from './UnpairDeviceRow';

/** The controls of this device as a panel. `children` are further rows. */
export default function DeviceSection({ children }) {
    const router = useRouter();
    const pairing = useHubState((state) => state.pairing);
    const isPaired = Boolean(pairing?.token);
    return (
        <Section label="This device">
            <RowGroup>
                {isPaired ? (
                    <DeviceBackupRow />
                ) : (
                    <Row
                        icon="link"
                        title="Pair this panel"
                        subtitle={
                            pairing
                                ? `No longer paired as “${pairing.name}”`
                                : 'For a device that hangs on the wall'
                        }
                        onPress={() => router.push('/hub-pair')}
                    />
                )}
                {children}
                {isPaired && <UnpairDeviceRow name={pairing.name} />}
            </RowGroup>
        </Section>
    );
}
