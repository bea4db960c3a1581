import { readFileSync } from 'node:fs';
import { io } from 'socket.io-client';

const SAMPLE_PANELS = JSON.parse(
    readFileSync(new URL('./samplePanels.json', import.meta.url), 'utf8'),
);
const RECONNECT_DELAY_MS = 2000;

/** Returns the status fields that `command` changes, or the code with which a panel refuses it. */
function evaluateCommand(status, command) {
    switch (command.type) {
        case 'wake_display':
            return { changes: { displayState: 'awake' } };
        case 'dim_display':
            return { changes: { displayState: 'dimmed' } };
        case 'show_dashboard': {
            const dashboard = status.dashboards.find(({ id }) => id === command.dashboardId);
            if (!dashboard) return { error: 'dashboard_not_found' };
            if (dashboard.isLocked) return { error: 'dashboard_locked' };
            return { changes: { visibleDashboardId: dashboard.id } };
        }
        default:
            return { changes: {} };
    }
}

function startSimulatedPanel(hubUrl, sample) {
    const status = { ...sample.status };
    const socket = io(`${hubUrl}/panel`, {
        transports: ['websocket'],
        auth: { token: sample.token },
        forceNew: true,
    });
    let reconnectTimer;

    function scheduleReconnect() {
        reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    socket.on('command', (command, acknowledge) => {
        const { changes, error } = evaluateCommand(status, command);
        if (changes) socket.emit('status', Object.assign(status, changes));
        acknowledge({ ok: !error, error });
    });
    socket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') scheduleReconnect();
    });
    const ready = new Promise((resolve, reject) => {
        socket.on('connect', () => socket.emit('status', status, resolve));
        socket.on('connect_error', (error) => {
            if (error.message === 'service_unavailable') scheduleReconnect();
            reject(
                new Error(`Simulated panel "${sample.name}" is not connected: ${error.message}`),
            );
        });
    });

    function stopPanel() {
        clearTimeout(reconnectTimer);
        socket.disconnect();
    }
    return { ready, stopPanel };
}

/** Connects each online sample panel. `ready` resolves once the hub has stored their status. */
export function startSimulatedPanels(hubUrl) {
    const panels = SAMPLE_PANELS.filter(({ isOnline }) => isOnline).map((sample) =>
        startSimulatedPanel(hubUrl, sample),
    );
    return {
        ready: Promise.all(panels.map(({ ready }) => ready)),
        stop: () => panels.forEach(({ stopPanel }) => stopPanel()),
    };
}
