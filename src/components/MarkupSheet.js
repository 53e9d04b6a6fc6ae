import { useState } from 'react';

import { calculatePercentPaise, parsePercentHundredths, PERCENT_MESSAGE } from '../utils/markup';
import { formatAmountInput, parseRupees } from '../utils/money';
import Card from './Card';
import ConfirmSheet from './ConfirmSheet';
import PriceRow from './PriceRow';
import SegmentedControl from './SegmentedControl';
import TextField from './TextField';

const MODES = [
  { value: 'fixed', label: 'Amount' },
  { value: 'percent', label: 'Percent of net' },
];

/** The markup in paise that `text` means, rounded half up, or null if it is invalid. */
function parseMarkupPaise(text, mode, netPaise) {
  if (mode === 'fixed') {
    return parseRupees(text);
  }
  const hundredths = parsePercentHundredths(text);
  return hundredths === null ? null : calculatePercentPaise(netPaise, hundredths);
}

/** Edits one booking's markup. `onSave` takes paise; other props go to <ConfirmSheet>. */
export default function MarkupSheet({ netPaise, markupPaise, onSave, ...sheetProps }) {
  const [mode, setMode] = useState('fixed');
  const [text, setText] = useState(formatAmountInput(markupPaise));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const newMarkupPaise = parseMarkupPaise(text, mode, netPaise);
  const isFixed = mode === 'fixed';
  const errorText = isFixed ? 'Enter an amount in rupees, or 0.' : PERCENT_MESSAGE;

  function changeMode(newMode) {
    setMode(newMode);
    setText('');
    setIsSubmitted(false);
  }

  function save() {
    setIsSubmitted(true);
    if (newMarkupPaise !== null) {
      onSave(newMarkupPaise);
    }
  }

  return (
    <ConfirmSheet
      title="Your markup"
      subtitle="For this booking only"
      confirmTitle="Save markup"
      cancelTitle="Cancel"
      onConfirm={save}
      {...sheetProps}
    >
      <SegmentedControl label="Markup type" options={MODES} value={mode} onChange={changeMode} />
      <TextField
        label={isFixed ? 'Markup amount' : 'Markup percent'}
        kind="amount"
        icon={isFixed ? 'currency-inr' : 'percent-outline'}
        selectTextOnFocus
        value={text}
        error={isSubmitted && newMarkupPaise === null && errorText}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Card gap="sm">
        <PriceRow label="Net" paise={netPaise} isTrade />
        <PriceRow
          label="New selling price"
          variant="total"
          paise={netPaise + (newMarkupPaise ?? 0)}
        />
      </Card>
    </ConfirmSheet>
  );
}
