import ChoiceRow from '../../components/ChoiceRow';
import ListCard from '../../components/ListCard';
import { useIsTradePriceHidden } from '../../store/preferences';
import { isPackageItem } from '../../utils/bookings';

const PRICE_MODES = [
  { value: 'none', icon: 'eye-off-outline', title: 'No price', subtitle: 'Shows no fare figures' },
  {
    value: 'marked_up',
    icon: 'tag-outline',
    title: 'Selling price',
    subtitle: 'Your markup is inside the base fare',
  },
  {
    value: 'net',
    icon: 'briefcase-outline',
    title: 'Net price',
    subtitle: 'What you paid, for your own records',
  },
];

/** Picks which price a booking's ticket shows. */
export default function PriceModeChoices({ booking, value, onChange }) {
  const isTradePriceHidden = useIsTradePriceHidden();
  // A package's markup is on the whole, so an item's selling price would be its net.
  const hiddenModes = [isTradePriceHidden && 'net', isPackageItem(booking) && 'marked_up'];

  return (
    <ListCard role="radiogroup">
      {PRICE_MODES.filter(mode => !hiddenModes.includes(mode.value)).map(mode => (
        <ChoiceRow
          key={mode.value}
          icon={mode.icon}
          title={mode.title}
          subtitle={isTradePriceHidden ? undefined : mode.subtitle}
          isSelected={mode.value === value}
          onPress={() => onChange(mode.value)}
        />
      ))}
    </ListCard>
  );
}
