import { formatFade } from './formatting';

test.each([
    [1000, '1.0 s'],
    [800, '0.8 s'],
    [255, '0.255 s'],
])('formats a fade of %d ms as %s', (fadeMs, expectedText) => {
    expect(formatFade(fadeMs)).toBe(expectedText);
});
