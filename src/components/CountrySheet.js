import { useState } from 'react';

import { COUNTRY_OPTIONS } from '../utils/countries';
import SearchSheet from './SearchSheet';

/** Picks a country. `onSelect` takes its code. */
export default function CountrySheet({ title, onSelect, onClose }) {
  const [text, setText] = useState('');

  return (
    <SearchSheet
      title={title}
      placeholder="Country"
      text={text}
      onChangeText={setText}
      items={COUNTRY_OPTIONS.filter(({ label }) =>
        label.toLowerCase().includes(text.trim().toLowerCase()),
      )}
      describeItem={({ value, label }) => ({ key: value, title: label })}
      onSelect={option => onSelect(option.value)}
      onClose={onClose}
    />
  );
}
