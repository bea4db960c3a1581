import { EventEmitter, once } from 'node:events';
import { WebSocketServer } from 'ws';

import { createFakeAppLifecycle, createFakeNetwork } from '../../../dev/device.fake';
import { startHttpServer } from '../../../dev/startHttpServer';
import { openHubSocket } from './hubSocket';

// Packets of the Engine.IO and Socket.IO protocols, so that these tests run the real client.
const OPEN_PACKET = '0{"sid":"a","upgrades":[],"pingInterval":25000,"pingTimeout":20000}';
const ACCEPT_PACKET = '40/panel,{"sid":"b"}';
const DISCONNECT_PACKET = '41/panel,';
const EVENT_PACKET = '42/panel,["command",{"type":"wake_display"}]';
const buildRefusalPacket = (code) => `44/panel,{"message":"${code}"}`;

let stopConnection;

/** Connects to a server that answers each successive handshake with the next list of packets. */
async function connectToServer(packetsByAttempt) {
    const attempts = [];
    const events = new EventEmitter();
    const { server, url, stop } = await startHttpServer();
    new WebSocketServer({ server }).on('connection', async (client, request) => {
        client.send(OPEN_PACKET);
        const [handshake] = await once(client, 'message');
        attempts.push({ url: request.url, handshake: String(handshake) });
        packetsByAttempt[attempts.length - 1].forEach((packet) => client.send(packet));
    });
    const socket = openHubSocket({
        access: {
            hubUrl: `${url}/duskpanel`,
            token: 'secret',
            onTokenRefused: () => events.emit('tokenRefused'),
        },
        namespace: '/panel',
        eventHandlers: { command: (command) => events.emit('command', command) },
        onConnectionChange: () => {},
        services: { network: createFakeNetwork(), appLifecycle: createFakeAppLifecycle() },
    });
    stopConnection = () => {
        socket.closeSocket();
        return stop();
    };
    return { attempts, events };
}

afterEach(() => stopConnection());

test('connects by websocket below the path prefix, with the token outside the URL', async () => {
    const { attempts, events } = await connectToServer([[ACCEPT_PACKET, EVENT_PACKET]]);
    await once(events, 'command');

    expect(attempts).toEqual([
        {
            url: '/duskpanel/socket.io/?EIO=4&transport=websocket',
            handshake: '40/panel,{"token":"secret"}',
        },
    ]);
});

test.each([
    ['a server-side disconnect', [ACCEPT_PACKET, DISCONNECT_PACKET]],
    ['a temporary refusal', [buildRefusalPacket('service_unavailable')]],
])('reconnects after %s', async (_description, firstPackets) => {
    const { events } = await connectToServer([firstPackets, [ACCEPT_PACKET, EVENT_PACKET]]);

    await expect(once(events, 'command')).resolves.toEqual([{ type: 'wake_display' }]);
});

test.each(['invalid_token', 'wrong_token_kind'])('treats the refusal %s as final', async (code) => {
    const { attempts, events } = await connectToServer([[buildRefusalPacket(code)]]);
    await once(events, 'tokenRefused');

    expect(attempts).toHaveLength(1);
});
