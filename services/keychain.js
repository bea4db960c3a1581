import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { createSerialQueue } from '../utils/serialQueue';
import { createJsonStorage } from './jsonStorage';

const INSTALLATION_ID_KEY = 'installationId';

/**
 * Stores secrets as JSON. iOS keeps keychain items after an uninstall, so keys carry an id that an
 * uninstall deletes, and a new installation inherits no PIN, token or password.
 */
export function createKeychain({ secureStorage, preferences }) {
    const enqueue = createSerialQueue();
    let installationId = null;

    async function createInstallationId() {
        const id = randomUUID();
        await preferences.writeValue(INSTALLATION_ID_KEY, id);
        return id;
    }

    async function getInstallationId() {
        installationId ??= await preferences.readValue(INSTALLATION_ID_KEY, z.string());
        installationId ??= await createInstallationId();
        return installationId;
    }

    return createJsonStorage(secureStorage, () => enqueue(getInstallationId));
}
