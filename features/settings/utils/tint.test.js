import * as fc from 'fast-check';

import { settingsSchema } from '../../../utils/configSchema';
import { findTintPreset, isLightColor, TINT_PALETTE, TINT_PRESETS, tintTextSchema } from './tint';

test.each([
    ['#331400', '#331400'],
    ['331400', '#331400'],
    [' # 33aa00 ', '#33AA00'],
    ['#331400;', '#331400'],
    ['f80', '#FF8800'],
    ['Maroon', '#800000'],
    ['dark red', '#8B0000'],
    ['rgb(51,20,0)', '#331400'],
    ['RGB (51, 20, 0)', '#331400'],
    ['rgb(51 20 0)', '#331400'],
    ['#331400FF', '#331400'],
])('parses "%s" as %s', (colorText, expectedColor) => {
    expect(tintTextSchema.parse(colorText)).toBe(expectedColor);
});

test.each([
    ['', /Enter a colour/],
    ['sunset', /Enter a colour/],
    ['#33140', /Enter a colour/],
    ['rgb(51, 20)', /Enter a colour/],
    ['transparent', /no transparency/],
    ['rgba(51, 20, 0, 0.5)', /no transparency/],
])('rejects "%s" with its cause', (colorText, expectedMessage) => {
    expect(tintTextSchema.safeParse(colorText).error.issues[0].message).toMatch(expectedMessage);
});

test('every accepted text yields a valid overlayColor', () => {
    const textArbitrary = fc.oneof(
        fc.string(),
        fc.stringMatching(/^#?[\da-fA-F]{3,8}$/),
        fc.stringMatching(/^(rgb|hsl)\(-?\d{1,4}%?, ?\d{1,3}%?, ?\d{1,3}%?\)$/),
    );
    const property = fc.property(textArbitrary, (colorText) => {
        const { success, data: overlayColor } = tintTextSchema.safeParse(colorText);
        fc.pre(success);
        expect(settingsSchema.safeParse({ overlayColor }).success).toBe(true);
    });
    fc.assert(property, { seed: 20270109, numRuns: 500 });
});

test('finds a preset regardless of letter case', () => {
    expect(findTintPreset('#331a00').name).toBe('Amber');
});

test('offers no light colour', () => {
    const tints = [...TINT_PRESETS, ...TINT_PALETTE.flat()];
    expect(tints.filter(({ color }) => isLightColor(color))).toEqual([]);
});
