import { formatProductPrice } from './productText';

test.each([
    [{ displayPrice: '$1.99', periodUnit: 'month', periodCount: 1 }, '$1.99 a month'],
    [{ displayPrice: '14,99 €', periodUnit: 'year', periodCount: 1 }, '14,99 € a year'],
    [{ displayPrice: '¥600', periodUnit: 'month', periodCount: 3 }, '¥600 every 3 months'],
])('formats %j as "%s"', (product, expectedText) => {
    expect(formatProductPrice(product)).toBe(expectedText);
});
