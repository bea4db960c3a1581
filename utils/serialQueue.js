/** Returns `enqueue(task)`, which starts each async task after the previous one has settled. */
export function createSerialQueue() {
    let previousTask = Promise.resolve();
    return function enqueue(task) {
        const result = previousTask.then(task);
        previousTask = result.catch(() => {});
        return result;
    };
}
