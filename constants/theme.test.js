import chroma from 'chroma-js';

import { colors, gradients } from './theme';

const MIN_CONTRAST = 4.5;

describe.each(['background', 'surface', 'raisedSurface', 'rail'])('on %s', (surface) => {
    test.each(['text', 'secondaryText', 'accentText', 'active', 'warning', 'errorText'])(
        '%s meets the WCAG AA contrast',
        (text) => {
            expect(chroma.contrast(colors[text], colors[surface])).toBeGreaterThan(MIN_CONTRAST);
        },
    );
});

test.each(gradients.control.colors)('white on %s meets the WCAG AA contrast', (fill) => {
    expect(chroma.contrast(colors.white, fill)).toBeGreaterThan(MIN_CONTRAST);
});
