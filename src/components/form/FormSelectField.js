import { useState } from 'react';

import SearchSheet from '../SearchSheet';
import SelectField from '../SelectField';
import { useFormField } from './Form';

/** Picks one of a long list of `options: [{value, label}]`, such as countries or states. */
export default function FormSelectField({ name, label, options, ...fieldProps }) {
  const { value, error, setValue, frameRef } = useFormField(name);
  // null while the sheet is closed.
  const [searchText, setSearchText] = useState(null);
  const isMatch = option => option.label.toLowerCase().includes(searchText.trim().toLowerCase());

  return (
    <>
      <SelectField
        label={label}
        value={options.find(option => option.value === value)?.label}
        error={error}
        frameRef={frameRef}
        onPress={() => setSearchText('')}
        {...fieldProps}
      />
      {searchText !== null && (
        <SearchSheet
          title={label}
          placeholder="Search"
          text={searchText}
          onChangeText={setSearchText}
          items={options.filter(isMatch)}
          describeItem={option => ({ key: option.value, title: option.label })}
          onSelect={option => setValue(option.value)}
          onClose={() => setSearchText(null)}
        />
      )}
    </>
  );
}
