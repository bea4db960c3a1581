import chroma from 'chroma-js';

export function applyAlpha(color, alpha) {
    return chroma(color).alpha(alpha).hex();
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const ACCENT = '#8947CA';
const GLOW = '#7B2FBE';

export const colors = {
    background: '#09091A',
    surface: '#13132A',
    raisedSurface: '#1A1A33',
    rail: '#0E0E1C',
    border: applyAlpha(WHITE, 0.08),
    strongBorder: applyAlpha(WHITE, 0.24),
    divider: applyAlpha(WHITE, 0.06),
    subtleFill: applyAlpha(WHITE, 0.05),
    controlFill: applyAlpha(WHITE, 0.1),
    backdrop: applyAlpha(BLACK, 0.66),
    accent: ACCENT,
    accentText: '#C9A8F0',
    accentFill: applyAlpha(ACCENT, 0.26),
    selectedFill: applyAlpha(ACCENT, 0.12),
    selectedBorder: applyAlpha(ACCENT, 0.6),
    heading: WHITE,
    text: '#EDEDF5',
    secondaryText: '#9199BA',
    active: '#44C8CA',
    warning: '#FFA726',
    error: '#EF5350',
    errorText: '#FF8A87',
    previewPage: '#EEF0F8',
    white: WHITE,
    black: BLACK,
};

/** Status colours of badges, banners, toasts and icons. `base` is for fills and borders. */
export const tones = {
    neutral: { base: colors.secondaryText, text: colors.text },
    accent: { base: colors.accent, text: colors.accentText },
    active: { base: colors.active, text: colors.active },
    warning: { base: colors.warning, text: colors.warning },
    error: { base: colors.error, text: colors.errorText },
};

/** Props for LinearGradient. Text on `brand` lacks contrast. */
export const gradients = {
    control: { colors: ['#602FBE', ACCENT], start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
    brand: { colors: [GLOW, '#3981B9', colors.active], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

export const shadows = {
    glow: `0 0 18px ${applyAlpha(GLOW, 0.6)}`,
    floating: `0 8px 24px ${applyAlpha(BLACK, 0.45)}`,
};

export const radii = { badge: 8, tile: 14, card: 20, sheet: 28, pill: 999 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 40 };

export const sizes = {
    touchTarget: 44,
    button: 52,
    textField: 56,
    tabBar: 64,
    dialogWidth: 480,
    formWidth: 640,
    pageWidth: 1200,
};

export const fonts = {
    regular: 'Sora_400Regular',
    medium: 'Sora_500Medium',
    semibold: 'Sora_600SemiBold',
    bold: 'Sora_700Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, color, letterSpacing = 0) {
    return { fontFamily, fontSize, lineHeight, color, letterSpacing };
}

export const typography = {
    display: createTextStyle(fonts.bold, 40, 50, colors.heading, -1.4),
    title: createTextStyle(fonts.bold, 32, 40, colors.heading, -1),
    headline: createTextStyle(fonts.bold, 26, 34, colors.heading, -0.7),
    heading: createTextStyle(fonts.semibold, 20, 26, colors.heading, -0.3),
    row: createTextStyle(fonts.medium, 16, 22, colors.heading),
    button: createTextStyle(fonts.semibold, 16, 22, colors.heading),
    paragraph: createTextStyle(fonts.regular, 16, 24, colors.secondaryText),
    body: createTextStyle(fonts.regular, 14, 21, colors.text),
    chip: createTextStyle(fonts.medium, 14, 20, colors.text),
    secondary: createTextStyle(fonts.regular, 13, 18, colors.secondaryText),
    caption: createTextStyle(fonts.semibold, 12, 16, colors.secondaryText),
    label: {
        ...createTextStyle(fonts.semibold, 12, 16, colors.secondaryText, 1.1),
        textTransform: 'uppercase',
    },
};

export const motion = { enterMs: 300, toggleMs: 160 };

export const opacities = { pressed: 0.7, disabled: 0.4 };
