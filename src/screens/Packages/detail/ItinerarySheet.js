import { useState } from 'react';

import ChoiceRow from '../../../components/ChoiceRow';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ListCard from '../../../components/ListCard';
import { renderItinerary } from '../../../documents/itinerary';
import savePdf from '../../../documents/savePdf';
import { getBookingDirectory } from '../../../documents/saveTicket';
import useDocument from '../../../hooks/useDocument';
import { isTicketed } from '../../../utils/bookings';
import { formatPaise } from '../../../utils/money';
import listDays from '../itinerary';

function saveItinerary({ files, branding, bookingId, itinerary }) {
  return savePdf({
    files,
    directory: `${getBookingDirectory(bookingId)}/itinerary`,
    fileName: `Itinerary ${itinerary.title}`,
    html: renderItinerary({ itinerary, branding }),
  });
}

/** Asks whether the day-by-day PDF shows the package's price, then runs the `fileAction` on it. */
export default function ItinerarySheet({ tripPackage, subtitle, travellers, fileAction, onClose }) {
  const [hasPrice, setHasPrice] = useState(false);
  const { mutate, isPending, error } = useDocument(saveItinerary, { onShared: onClose });
  const { title, bookings, totalPaise } = tripPackage;

  function createDocument() {
    const itinerary = {
      title,
      subtitle,
      reference: bookings[0].reference,
      travellers,
      days: listDays({ ...tripPackage, items: bookings.filter(isTicketed) }),
      totalPaise: hasPrice ? totalPaise : null,
    };
    mutate({ fileAction, bookingId: bookings[0].id, itinerary });
  }

  return (
    <ConfirmSheet
      title="Itinerary"
      subtitle="Which price should it show?"
      confirmTitle={fileAction === 'open' ? 'Open PDF' : 'Share PDF'}
      cancelTitle="Cancel"
      isLoading={isPending}
      error={error}
      onConfirm={createDocument}
      onClose={onClose}
    >
      <ListCard role="radiogroup">
        <ChoiceRow
          icon="eye-off-outline"
          title="No price"
          isSelected={!hasPrice}
          onPress={() => setHasPrice(false)}
        />
        <ChoiceRow
          icon="tag-outline"
          title="Package price"
          subtitle={`One total of ${formatPaise(totalPaise)}`}
          isSelected={hasPrice}
          onPress={() => setHasPrice(true)}
        />
      </ListCard>
    </ConfirmSheet>
  );
}
