import Confirmation from './Confirmation';
import Sheet from './Sheet';

/** A Sheet with one Confirmation, whose cancel button calls `onClose`. */
export default function ConfirmationSheet({ title, onClose, ...confirmationProps }) {
    return (
        <Sheet title={title} onClose={onClose}>
            <Confirmation {...confirmationProps} onCancel={onClose} />
        </Sheet>
    );
}
