import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';

import { getLockoutMs } from '../utils/pinPolicy';
import { normalizeRecoveryCode } from '../utils/recoveryCode';

const KEYCHAIN_KEY = 'settingsPin';
const LOG_SOURCE = 'Settings PIN';

const recordSchema = z.object({
    salt: z.string(),
    pinHash: z.string(),
    recoveryCodeHash: z.string(),
    hadDevicePasscode: z.boolean(),
    failureCount: z.int(),
    lockoutEndsAt: z.number(),
});

// The keychain is what protects a PIN this short. Hashing only keeps the digits out of plain view.
const hashSecret = (salt, secret) => digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + secret);
const hashRecoveryCode = (salt, codeText) => hashSecret(salt, normalizeRecoveryCode(codeText));

/** A clock that was set back, as after a power cut, must not lengthen the lockout. */
function clampLockout(record) {
    const latestEnd = Date.now() + getLockoutMs(record.failureCount);
    return { ...record, lockoutEndsAt: Math.min(record.lockoutEndsAt, latestEnd) };
}

/**
 * A zustand store of `{ status, record }` for one visit to the setup screens. `status` is loading,
 * unreadable, locked or unlocked, and `record` is null when no PIN is set.
 */
export function createPinStore({ debugLog, deviceAuthentication, keychain, toasts }) {
    const store = createStore(() => ({ status: 'loading', record: null }));
    const logError = (error) => debugLog.logError(LOG_SOURCE, error);
    const getHasPasscode = () => deviceAuthentication.getHasPasscode().catch(() => false);

    async function loadPin() {
        store.setState({ status: 'loading' });
        try {
            const record = await keychain.readValue(KEYCHAIN_KEY, recordSchema);
            store.setState(
                record
                    ? { status: 'locked', record: clampLockout(record) }
                    : { status: 'unlocked' },
            );
        } catch (error) {
            logError(error);
            store.setState({ status: 'unreadable' });
        }
    }

    /** Resolves whether `pin` unlocked the setup screens. */
    async function submitPin(pin) {
        const previousRecord = store.getState().record;
        const isCorrect = (await hashSecret(previousRecord.salt, pin)) === previousRecord.pinHash;
        const failureCount = isCorrect ? 0 : previousRecord.failureCount + 1;
        const lockoutMs = getLockoutMs(failureCount);
        const lockoutEndsAt = lockoutMs > 0 ? Date.now() + lockoutMs : 0;
        const record = { ...previousRecord, failureCount, lockoutEndsAt };

        // The attempt is stored before its result shows, so quitting the app does not undo it.
        await keychain.writeValue(KEYCHAIN_KEY, record).catch(logError);
        if (lockoutMs > 0) debugLog.logInfo(LOG_SOURCE, 'Keypad paused after too many wrong PINs.');
        store.setState({ status: isCorrect ? 'unlocked' : 'locked', record });
        return isCorrect;
    }

    /** Resolves whether `record` was stored, and reports a failure to the user. */
    async function replaceRecord(record) {
        try {
            if (record) await keychain.writeValue(KEYCHAIN_KEY, record);
            else await keychain.removeValue(KEYCHAIN_KEY);
            store.setState({ status: 'unlocked', record });
            return true;
        } catch (error) {
            logError(error);
            toasts.showToast(
                'Couldn’t update the PIN in this device’s keychain. Try again.',
                'error',
            );
            return false;
        }
    }

    async function savePin(pin, recoveryCode) {
        const salt = randomUUID();
        return replaceRecord({
            salt,
            pinHash: await hashSecret(salt, pin),
            recoveryCodeHash: await hashRecoveryCode(salt, recoveryCode),
            hadDevicePasscode: await getHasPasscode(),
            failureCount: 0,
            lockoutEndsAt: 0,
        });
    }

    // Any guest can give an unprotected device a passcode, so one added later proves nothing.
    async function getIsPasscodeTrusted() {
        return store.getState().record.hadDevicePasscode && (await getHasPasscode());
    }

    // A code has 60 random bits, so wrong guesses need no lockout.
    async function verifyRecoveryCode(codeText) {
        const { salt, recoveryCodeHash } = store.getState().record;
        return (await hashRecoveryCode(salt, codeText)) === recoveryCodeHash;
    }

    return {
        ...store,
        loadPin,
        submitPin,
        savePin,
        removePin: () => replaceRecord(null),
        getIsPasscodeTrusted,
        verifyRecoveryCode,
    };
}
