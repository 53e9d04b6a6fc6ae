import { getProduct } from '../../products';
import { formatName, joinParts } from '../../utils/text';

export const CHANGE_NOUNS = { cancel: 'cancellation', reissue: 'reissue', modify: 'change' };

/** The travellers and parts that a partial change covers. */
export function describeScope(booking, change) {
  const { getPartLabel } = getProduct(booking.product);
  const names = change.travellerIndexes?.map(index => formatName(booking.travellers[index]));
  const parts = change.partIndexes?.map(index => getPartLabel(booking.details, index));
  return change.isPartial ? joinParts(names?.join(', '), parts?.join(', ')) : '';
}
