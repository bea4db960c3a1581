import Banner from '../../../../components/Banner';
import { getUrlOrigin } from '../../../../utils/httpUrl';

/** Says what a change of origin does to a saved login, and to one that is not saved yet. */
export default function LoginWarnings({ form }) {
    const { values, address, savedDashboard, foreignLoginOrigin } = form;
    const losesSavedLogin =
        address.hasOriginChanged && Boolean(savedDashboard.credentialRef ?? values.basicLoginRef);

    return (
        <>
            {losesSavedLogin && (
                <Banner
                    message={`The saved login belongs to ${getUrlOrigin(savedDashboard.url)}. Saving this address removes it, so you’ll need to sign in again.`}
                />
            )}
            {foreignLoginOrigin && (
                <Banner
                    message={`The page login came with ${foreignLoginOrigin}. It will go to this new address unless you remove it.`}
                    actionLabel="Remove login"
                    onAction={form.removeLogin}
                />
            )}
        </>
    );
}
