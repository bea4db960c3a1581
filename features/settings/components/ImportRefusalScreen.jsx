import Button from '../../../components/Button';
import Note from '../../../components/Note';
import Screen from '../../../components/Screen';
import StatusMessage from '../../../components/StatusMessage';
import useAppNavigation from '../../../hooks/useAppNavigation';

export default function ImportRefusalScreen({ title, sourceName, error, onChooseFile }) {
    const { goBack } = useAppNavigation();
    return (
        <Screen title={title} subtitle={sourceName} isWide>
            <StatusMessage
                icon="alert-triangle"
                tone="error"
                title="This setup can’t be used"
                message={error}
            >
                {onChooseFile ? (
                    <Button label="Choose another file" icon="folder" onPress={onChooseFile} />
                ) : (
                    <Button label="Go back" onPress={goBack} />
                )}
                <Note text="Nothing on this panel was changed." isCentered />
            </StatusMessage>
        </Screen>
    );
}
