import Confirmation from './Confirmation';
import Sheet from './Sheet';

/** Takes the `discardPrompt` of `useUnsavedChanges` as its props. */
export default function DiscardChangesSheet({ onDiscard, onKeep }) {
    return (
        <Sheet title="Discard your changes?" onClose={onKeep}>
            <Confirmation
                message="What you entered here hasn’t been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                onConfirm={onDiscard}
                onCancel={onKeep}
            />
        </Sheet>
    );
}
