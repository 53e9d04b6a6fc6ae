import { formatPaise } from './money';

export const compareSellPrices = (first, second) => first.sellPaise - second.sellPaise;

export const getEarningsPaise = offer => offer.commissionPaise + offer.markupPaise;

/** For a tile or seat with no room for paise. Rounding up never understates the price. */
export const formatWholeRupees = paise => formatPaise(Math.ceil(paise / 100) * 100);
