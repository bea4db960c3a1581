import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useFilePicker from '../hooks/useFilePicker';
import ImportRefusalScreen from './ImportRefusalScreen';
import ImportReviewScreen from './ImportReviewScreen';

const TITLE = 'Import setup';

export default function ImportScreen() {
    const { goBack } = useAppNavigation();
    const { file, isPicking, openPicker } = useFilePicker();

    if (file) {
        const screenProps = { title: TITLE, sourceName: file.name, onChooseFile: openPicker };
        return file.error ? (
            <ImportRefusalScreen {...screenProps} error={file.error} />
        ) : (
            <ImportReviewScreen {...screenProps} fileText={file.text} onImported={goBack} />
        );
    }
    return (
        <Screen title={TITLE} isWide>
            <StatusMessage
                icon="download"
                title="Choose a setup file"
                message="Use a file exported from Duskpanel’s Settings. You’ll see what changes before anything does."
            >
                <Button
                    label="Choose a file"
                    icon="folder"
                    isBusy={isPicking}
                    onPress={openPicker}
                />
            </StatusMessage>
        </Screen>
    );
}
