import { formatCount } from '../../../utils/formatting';

/** Formats the result of `billing.getProduct` as "$1.99 a month" or "$4.99 every 3 months". */
export function formatProductPrice({ displayPrice, periodUnit, periodCount }) {
    return periodCount === 1
        ? `${displayPrice} a ${periodUnit}`
        : `${displayPrice} every ${formatCount(periodCount, periodUnit)}`;
}
