import Sheet from '../../components/Sheet';
import TermsCards from '../../components/TermsCards';
import { getProduct } from '../../products';

export default function RulesSheet({ booking, title, onClose }) {
  const { formatDeadline, cancellationSteps } = getProduct(booking.product);

  return (
    <Sheet title={title} subtitle="As quoted for the whole booking" onClose={onClose}>
      <TermsCards
        terms={booking.terms}
        netPaise={booking.netPaise}
        cancellationSteps={cancellationSteps}
        formatInstant={formatDeadline && (instant => formatDeadline(instant, booking.details))}
      />
    </Sheet>
  );
}
