import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A ListRow that is a radio button, or with `role="checkbox"` a checkbox. */
export default function ChoiceRow({ role = 'radio', isSelected, trailing, ...props }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <>
          {trailing}
          <Icon
            name={ICONS[role][isSelected ? 1 : 0]}
            size={22}
            color={isSelected ? 'text' : 'textMuted'}
          />
        </>
      }
      {...props}
    />
  );
}
