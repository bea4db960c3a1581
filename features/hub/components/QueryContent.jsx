import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import StatusMessage from '../../../components/StatusMessage';
import useHubState from '../hooks/useHubState';
import { describeHubError } from '../utils/hubErrorText';

/**
 * Renders `children(data)` for a screen's main `query`, or its loading or error state. `subject`
 * completes "Loading …".
 */
export default function QueryContent({ query, subject, children }) {
    const hubUrl = useHubState((state) => state.hubUrl);
    const isInterrupted = useHubState((state) => state.ownerConnection === 'interrupted');

    if (query.isPending) return <StatusMessage isLoading title={`Loading ${subject}…`} />;
    if (query.isLoadingError) {
        return (
            <StatusMessage
                icon="cloud-off"
                tone="warning"
                title={`Couldn’t load ${subject}`}
                message={describeHubError(query.error, hubUrl)}
            >
                <Button label="Try again" icon="rotate-cw" onPress={query.refetch} />
            </StatusMessage>
        );
    }
    return (
        <>
            {(query.isError || isInterrupted) && (
                <Banner
                    icon="cloud-off"
                    message="No live connection to the hub, so this may be out of date."
                    actionLabel="Refresh"
                    onAction={query.refetch}
                />
            )}
            {children(query.data)}
        </>
    );
}
