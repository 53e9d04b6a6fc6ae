import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchExport } from '../../api/reports';
import ActionBar from '../../components/ActionBar';
import ChipGroup from '../../components/ChipGroup';
import DateSheet from '../../components/DateSheet';
import FormCard from '../../components/FormCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import SelectField from '../../components/SelectField';
import { useDevice } from '../../device/DeviceContext';
import { addToDate, formatFullDate, getToday } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errorMessages';
import { listPeriods } from './periods';

const KINDS = [
  { value: 'ledger', label: 'Ledger' },
  { value: 'invoices', label: 'Invoice register' },
];
const DATE_LABELS = { fromDate: 'From', toDate: 'To' };
// Books of account are kept for 8 years.
const MAX_AGE_YEARS = 8;
const MESSAGES = {
  export_too_large: 'This period has too many rows for one file. Choose a shorter one.',
};

export default function ExportScreen() {
  const { files } = useDevice();
  const periods = listPeriods();
  const [kind, setKind] = useState('ledger');
  const [range, setRange] = useState(periods[0].range);
  const [editedDateName, setEditedDateName] = useState(null);
  const selectedPeriod = periods.find(
    period => period.range.fromDate === range.fromDate && period.range.toDate === range.toDate,
  );
  const shareExport = useMutation({
    async mutationFn() {
      const { fileName, base64 } = await fetchExport({ kind, ...range });
      const path = `exports/${fileName}`;
      await files.saveBase64({ path, base64 });
      await files.share(path);
    },
  });

  return (
    <Screen
      title="Export to Excel"
      footer={
        <ActionBar
          title="Share file"
          icon="share-variant-outline"
          disabledReason={range.fromDate > range.toDate && 'Choose a From date before the To date.'}
          isLoading={shareExport.isPending}
          onPress={shareExport.mutate}
        />
      }
    >
      {shareExport.isError && (
        <Notice tone="error">{getErrorMessage(shareExport.error, MESSAGES)}</Notice>
      )}
      <SegmentedControl label="Export" options={KINDS} value={kind} onChange={setKind} />
      <FormCard title="Period" icon="calendar-range">
        <ChipGroup
          label="Period"
          options={periods}
          value={selectedPeriod?.value}
          onChange={value => setRange(periods.find(period => period.value === value).range)}
        />
        {Object.entries(DATE_LABELS).map(([name, label]) => (
          <SelectField
            key={name}
            label={label}
            icon="calendar-outline"
            value={formatFullDate(range[name])}
            onPress={() => setEditedDateName(name)}
          />
        ))}
      </FormCard>
      {editedDateName && (
        <DateSheet
          title={DATE_LABELS[editedDateName]}
          value={range[editedDateName]}
          minDate={addToDate(getToday(), -MAX_AGE_YEARS, 'years')}
          maxDate={getToday()}
          onChange={date => setRange({ ...range, [editedDateName]: date })}
          onClose={() => setEditedDateName(null)}
        />
      )}
    </Screen>
  );
}
