import ChoiceRow from './ChoiceRow';
import ListCard from './ListCard';
import Sheet from './Sheet';

/** Picks one of `options: [{value, label, description?, icon?}]`, and closes. */
export default function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListCard role="radiogroup">
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
