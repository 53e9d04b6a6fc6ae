import { useState } from 'react';

import SearchSheet from '../../components/SearchSheet';
import { formatCount } from '../../utils/text';

/** Other names that agents type for a country. */
const ALIASES = { AE: 'UAE Dubai Abu Dhabi', ID: 'Bali', SA: 'KSA', TR: 'Turkey Turkiye' };

export default function VisaCountrySheet({ countries, onSelect, onClose }) {
  const [text, setText] = useState('');
  const isMatch = ({ code, name }) =>
    `${name} ${ALIASES[code] ?? ''}`.toLowerCase().includes(text.trim().toLowerCase());

  return (
    <SearchSheet
      title="Visa for"
      subtitle={formatCount(countries.length, 'country', 'countries')}
      placeholder="Country"
      text={text}
      onChangeText={setText}
      items={countries.filter(isMatch)}
      describeItem={({ code, name, workingDayCount }) => ({
        key: code,
        title: name,
        subtitle: `From ${formatCount(workingDayCount, 'working day')}`,
      })}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
