import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { startSimulatedPanels } from './simulatedPanels.mjs';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server/', import.meta.url));
const PYTHON_PATH = `${SERVER_DIRECTORY}.venv/bin/python`;
// Printed by server/dev/__main__.py.
const READY_PREFIX = 'Hub listening on ';
const FAILURE_PREFIX = 'Hub not started: ';

function waitForHubUrl(hubProcess, onOutput) {
    return new Promise((resolve, reject) => {
        createInterface({ input: hubProcess.stdout }).on('line', (line) => {
            if (line.startsWith(READY_PREFIX)) resolve(line.slice(READY_PREFIX.length));
            else if (line.startsWith(FAILURE_PREFIX)) reject(new Error(line));
            else onOutput(line);
        });

        let lastErrorLine = '';
        createInterface({ input: hubProcess.stderr }).on('line', (line) => {
            lastErrorLine = line;
            onOutput(line);
        });
        hubProcess.on('error', reject);
        hubProcess.on('close', (exitCode) => {
            reject(
                new Error(`${FAILURE_PREFIX}it exited with code ${exitCode} (${lastErrorLine}).`),
            );
        });
    });
}

/**
 * Starts the hub with its worker, sample data and simulated panels.
 *
 * @param {object} [options]
 * @param {boolean} [options.isolated] Use a free port, a temporary database and no rate limits.
 * @param {(line: string) => void} [options.onOutput] Receives each log line and each outgoing mail.
 * @returns {Promise<{ url: string, stop: () => Promise<void> }>} Resolves once the simulated panels are online.
 */
export async function startDevHub({ isolated = false, onOutput = () => {} } = {}) {
    // pip installs moto_server only with the development packages.
    if (!existsSync(`${SERVER_DIRECTORY}.venv/bin/moto_server`)) {
        throw new Error(`${FAILURE_PREFIX}run \`npm run install:server\` to install its packages.`);
    }
    const hubProcess = spawn(PYTHON_PATH, ['-m', 'dev', ...(isolated ? ['--isolated'] : [])], {
        cwd: SERVER_DIRECTORY,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const terminateHub = () => hubProcess.kill('SIGTERM');
    process.once('exit', terminateHub);
    const hubExited = new Promise((resolve) => hubProcess.once('exit', resolve));
    hubExited.then(() => process.off('exit', terminateHub));

    const url = await waitForHubUrl(hubProcess, onOutput);
    const panels = startSimulatedPanels(url);
    hubExited.then(panels.stop);
    await panels.ready.catch((error) => onOutput(error.message));

    async function stopHub() {
        terminateHub();
        await hubExited;
    }
    return { url, stop: stopHub };
}
