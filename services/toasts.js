import { createStore } from 'zustand';

/** A zustand store of `{ toast }`. A new toast replaces the one that is showing. */
export function createToasts() {
    const store = createStore(() => ({ toast: null }));
    return {
        ...store,
        /** @param {'active' | 'accent' | 'warning' | 'error'} tone `active` reports a success. */
        showToast: (message, tone = 'active') => store.setState({ toast: { message, tone } }),
        hideToast: () => store.setState({ toast: null }),
    };
}
