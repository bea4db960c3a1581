import * as fc from 'fast-check';

import { formatRecoveryCode, normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from './recoveryCode';

test('formats bytes as three groups of four characters', () => {
    expect(formatRecoveryCode([0, 1, 9, 10, 17, 18, 20, 22, 27, 31, 32, 255])).toBe(
        '019A-HJMP-VZ0Z',
    );
});

test('normalization changes no character of a generated code', () => {
    const length = { minLength: RECOVERY_CODE_LENGTH, maxLength: RECOVERY_CODE_LENGTH };
    fc.assert(
        fc.property(fc.uint8Array(length).map(formatRecoveryCode), (code) => {
            expect(normalizeRecoveryCode(code)).toBe(code.replaceAll('-', ''));
        }),
        { seed: 5 },
    );
});

test.each([
    ['lower case', '10ab-c1d0-xyz9'],
    ['no separators', '10ABC1D0XYZ9'],
    ['white space', ' 10AB C1D0\u00A0XYZ9\n'],
    ['typographic dashes and a full stop', '10AB–C1D0—XYZ9.'],
    ['look-alike letters', 'lOAB-CIDo-XYZ9'],
    ['full-width characters', '１０ＡＢ-C1D0-XYZ9'],
])('normalizes a code typed with %s', (description, codeText) => {
    expect(normalizeRecoveryCode(codeText)).toBe('10ABC1D0XYZ9');
});
