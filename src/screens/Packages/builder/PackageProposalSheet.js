import Card from '../../../components/Card';
import DetailRow from '../../../components/DetailRow';
import Divider from '../../../components/Divider';
import PriceRow from '../../../components/PriceRow';
import Sheet from '../../../components/Sheet';
import { formatItineraryText, renderItinerary } from '../../../documents/itinerary';
import { formatCount } from '../../../utils/text';
import ProposalButtons from '../../Proposals/ProposalButtons';
import { needsRepricing } from '../draft';
import listDays from '../itinerary';
import { formatPackageSubtitle, formatPackageTitle, getIncompleteReason } from '../summary';

export default function PackageProposalSheet({ draft, totalPaise, onClose }) {
  const itinerary = {
    title: formatPackageTitle(draft),
    subtitle: formatPackageSubtitle(draft),
    days: listDays(draft),
    totalPaise,
  };
  const hasOldPrices = draft.items.some(item => needsRepricing(draft, item));

  return (
    <Sheet
      title="Share quote"
      subtitle="The day-by-day plan, with one selling price"
      onClose={onClose}
      footer={
        <ProposalButtons
          title={itinerary.title}
          formatText={branding => formatItineraryText({ itinerary, branding })}
          renderPdf={branding => renderItinerary({ itinerary, branding })}
          disabledReason={
            getIncompleteReason(draft) ??
            (hasOldPrices && 'Some prices are out of date. Open Review to reprice them.')
          }
          onShared={onClose}
        />
      }
    >
      <Card gap="sm">
        {draft.destinations.map(({ key, city, nights }) => (
          <DetailRow key={key} label={city.name} value={formatCount(nights, 'night')} />
        ))}
        <Divider isDashed />
        <PriceRow label="Package price" variant="total" paise={totalPaise} />
      </Card>
    </Sheet>
  );
}
