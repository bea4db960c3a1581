import { createStore } from 'zustand';

/**
 * A zustand store of `{ exemptionCount }`. While it is above zero, an untouched setup screen stays
 * open instead of returning to the Kiosk.
 */
export function createInactivityExemptions() {
    const store = createStore(() => ({ exemptionCount: 0 }));
    const changeCount = (delta) =>
        store.setState(({ exemptionCount }) => ({ exemptionCount: exemptionCount + delta }));
    return {
        ...store,
        /** Returns a function that removes the exemption. */
        addExemption() {
            changeCount(1);
            return () => changeCount(-1);
        },
    };
}
