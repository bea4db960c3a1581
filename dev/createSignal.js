/** A value with listeners, from which the fakes build their `onChange` methods. */
export function createSignal(initialValue) {
    const listeners = new Set();
    let value = initialValue;
    return {
        getValue: () => value,
        setValue(nextValue) {
            value = nextValue;
            for (const listener of [...listeners]) listener(nextValue);
        },
        onChange(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        getListenerCount: () => listeners.size,
    };
}
