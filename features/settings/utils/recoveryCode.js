import { normalizeCode } from '../../../utils/codeText';

// Crockford's Base32 leaves out I, L, O and U, so a handwritten code has one reading.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const RECOVERY_CODE_LENGTH = 12;

/** Encodes one character per random byte, in groups of four: "7KQ2-M9XD-4TBE". */
export function formatRecoveryCode(randomBytes) {
    const characters = Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]);
    return characters.join('').match(/.{4}/g).join('-');
}

/** Removes the differences that typing adds: case, separators and look-alike letters. */
export function normalizeRecoveryCode(codeText) {
    return normalizeCode(codeText).replace(/O/g, '0').replace(/[IL]/g, '1');
}
