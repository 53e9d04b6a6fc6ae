import Column from '../../components/Column';
import Divider from '../../components/Divider';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Receipt from '../../components/Receipt';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { getProduct } from '../../products';
import { describeStatus } from '../../utils/bookingStatus';
import { formatDate, formatFullDate } from '../../utils/dates';
import { capitalize, formatTitledName } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { listInclusions, listTicketNumbers } from '../../utils/travellers';

function Reference({ label, pnr }) {
  const device = useDevice();

  function copyReference() {
    device.clipboard.setText(pnr);
    showToast(`${label} copied`);
  }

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
      <IconButton
        icon="content-copy"
        label={`Copy ${label}`}
        color="textInverse"
        onPress={copyReference}
        style={COPY_BUTTON_STYLE}
      />
    </Row>
  );
}

const COPY_BUTTON_STYLE = { marginRight: -12 };

function TravellerLine({ booking, traveller }) {
  const { hasTicketNumbers } = getProduct(booking.product);
  const ticketNumbers = listTicketNumbers(booking, traveller);
  const tags = traveller.isCancelled ? ['Cancelled'] : listInclusions(booking, traveller);

  return (
    <Column gap="xs">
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
      {tags.length > 0 && (
        <Row gap="xs" isWrapping>
          {tags.map((tag, index) => (
            <Pill key={index} title={tag} tone={traveller.isCancelled ? 'error' : 'accent'} />
          ))}
        </Row>
      )}
    </Column>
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
      // Under “Issued”, a bare date would read as the date of issue.
      subtitle={
        booking.productState
          ? `Travel ${formatDate(booking.travelDate)}`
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
