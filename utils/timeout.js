/** Resolves `runTask(signal)`, and aborts `signal` if the task is pending after `timeoutMs`. */
export async function runWithTimeout(timeoutMs, runTask) {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
        return await runTask(controller.signal);
    } finally {
        clearTimeout(timeout);
    }
}
