import ConfirmationSheet from './ConfirmationSheet';

/** Takes the `discardPrompt` of `useUnsavedChanges` as its props. */
export default function DiscardChangesSheet({ onDiscard, onKeep }) {
    return (
        <ConfirmationSheet
            title="Discard your changes?"
            onClose={onKeep}
            message="What you entered here hasn’t been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={onDiscard}
        />
    );
}
