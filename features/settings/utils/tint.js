import chroma from 'chroma-js';
import { z } from 'zod';

import { colors } from '../../../constants/theme';

const PALETTE_HUES = { red: 0, orange: 28, green: 140, teal: 185, blue: 222, purple: 285 };
const PALETTE_LIGHTNESSES = { Bright: 0.28, Medium: 0.18, Deep: 0.1 };
const PALETTE_SATURATION = 0.85;
const MAX_DARK_LUMINANCE = 0.3;

export const TINT_PRESETS = [
    { name: 'Black', color: colors.black },
    { name: 'Amber', color: '#331A00' },
    { name: 'Red', color: '#330505' },
    { name: 'Blue', color: '#041433' },
    { name: 'Violet', color: '#200838' },
];

/** Rows of `{ name, color }`, one for each lightness. */
export const TINT_PALETTE = Object.entries(PALETTE_LIGHTNESSES).map(([shadeName, lightness]) =>
    Object.entries(PALETTE_HUES).map(([hueName, hue]) => ({
        name: `${shadeName} ${hueName}`,
        color: formatHexColor(chroma.hsl(hue, PALETTE_SATURATION, lightness)),
    })),
);

export function formatHexColor(color) {
    return chroma(color).hex().toUpperCase();
}

export function findTintPreset(color) {
    return TINT_PRESETS.find((preset) => preset.color === formatHexColor(color));
}

export function formatTintName(color) {
    return findTintPreset(color)?.name ?? formatHexColor(color);
}

export function isLightColor(color) {
    return chroma(color).luminance() > MAX_DARK_LUMINANCE;
}

/** Spaces separate the channels of rgb(), but mean nothing in "dark red" or "# 331400". */
function normalizeColorText(colorText) {
    const cssValue = colorText.trim().replace(/;$/, '');
    return cssValue.replace(cssValue.includes('(') ? /\s+(?=\()/ : /\s/g, '');
}

/** Validates a colour as typed (hex with or without #, a CSS name, rgb()), and outputs #RRGGBB. */
export const tintTextSchema = z
    .string()
    .overwrite(normalizeColorText)
    .refine((colorText) => chroma.valid(colorText), {
        message: 'Enter a colour such as #331400, maroon or rgb(51, 20, 0).',
        abort: true,
    })
    .refine(
        (colorText) => chroma(colorText).alpha() === 1,
        'Use a colour with no transparency, such as #331400.',
    )
    .transform(formatHexColor);
