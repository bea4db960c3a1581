import Banner from '../../../components/Banner';
import Button from '../../../components/Button';

/** The submit button of a `useHubForm`, below any error that belongs to no field. */
export default function FormActions({ form, ...buttonProps }) {
    return (
        <>
            {form.formError ? <Banner tone="error" message={form.formError} /> : null}
            <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
    );
}
