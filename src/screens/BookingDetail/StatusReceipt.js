import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import CopyButton from '../../components/CopyButton';
import Divider from '../../components/Divider';
import Pill from '../../components/Pill';
import Receipt from '../../components/Receipt';
import Row from '../../components/Row';
import Text from '../../components/Text';
import spacing from '../../constants/spacing';
import { getProduct } from '../../products';
import { describeStatus } from '../../utils/bookingStatus';
import { formatDate, formatFullDate } from '../../utils/dates';
import { capitalize, formatTitledName } from '../../utils/text';
import { listInclusions, listTicketNumbers } from '../../utils/travellers';

function Reference({ label, pnr }) {
  return (
    <Row gap="none">
      <Column align="flex-end">
        <Text variant="overline" color="textInverse">
          {label}
        </Text>
        <Text
          variant={pnr.length > 8 ? 'strong' : 'title'}
          color="textInverse"
          maxFontSizeMultiplier={1}
        >
          {pnr}
        </Text>
      </Column>
      <CopyButton name={label} text={pnr} color="textInverse" style={styles.copyButton} />
    </Row>
  );
}

function TravellerLine({ booking, traveller }) {
  const { hasTicketNumbers } = getProduct(booking.product);
  const ticketNumbers = listTicketNumbers(booking, traveller);
  const tags = traveller.isCancelled ? ['Cancelled'] : listInclusions(booking, traveller);

  return (
    <Row justify="space-between" isWrapping style={styles.traveller}>
      <Column style={styles.shrinking}>
        <Text variant="strong">
          {formatTitledName(traveller)}{' '}
          <Text variant="caption" color="textMuted">
            {capitalize(traveller.type)}
          </Text>
        </Text>
        {hasTicketNumbers && ticketNumbers.length > 0 && (
          <Text variant="caption" color="textMuted" selectable>
            No. {ticketNumbers.join(', ')}
          </Text>
        )}
      </Column>
      {tags.length > 0 && (
        <Row gap="xs" isWrapping style={styles.shrinking}>
          {tags.map((tag, index) => (
            <Pill key={index} title={tag} tone={traveller.isCancelled ? 'error' : 'accent'} />
          ))}
        </Row>
      )}
    </Row>
  );
}

/** The booking's status, reference, itinerary and travellers. */
export default function StatusReceipt({ booking }) {
  const { Itinerary, referenceLabel, supplierNoun } = getProduct(booking.product);
  const { title, tone } = describeStatus(booking);
  const isPending = booking.status === 'pending_payment';

  return (
    <Receipt
      tone={tone}
      title={isPending ? `Confirming with the ${supplierNoun}` : title}
      // Under “Issued” or “Cancelled”, a bare date would read as the date of that event.
      subtitle={
        booking.productState || booking.status !== 'confirmed'
          ? `Travel ${formatDate(booking.travelDate, 'D MMM')}`
          : formatFullDate(booking.travelDate)
      }
      isPending={isPending}
      trailing={
        Boolean(booking.pnr) && !isPending && <Reference label={referenceLabel} pnr={booking.pnr} />
      }
    >
      <Itinerary details={booking.details} extras={booking.extras} booking={booking} />
      <Divider isDashed />
      {booking.travellers.map(traveller => (
        <TravellerLine key={traveller.index} booking={booking} traveller={traveller} />
      ))}
    </Receipt>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginRight: -spacing.md },
  traveller: { rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
