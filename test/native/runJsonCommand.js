import { execSync } from 'node:child_process';

/** Runs a binary of an installed package with `--json`, and returns its parsed output. */
export function runJsonCommand(command) {
    return JSON.parse(execSync(`npx --no -- ${command} --json`, { encoding: 'utf8' }));
}
