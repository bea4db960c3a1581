import { getUrlHost } from '../../../utils/httpUrl';
import useHubState from './useHubState';

/** Returns the hub's host and port as screens show it, or null before an address is entered. */
export default function useHubHost() {
    const hubUrl = useHubState((state) => state.hubUrl);
    return hubUrl && getUrlHost(hubUrl);
}
