import { useState } from 'react';

import useDebouncedValue from '../hooks/useDebouncedValue';
import { QueryPlaceholder } from './QueryContent';
import SearchSheet from './SearchSheet';

/** A <SearchSheet> whose `{items}` come from `useSuggestions({query, ...params})`, a query hook. */
export default function RemoteSearchSheet({ useSuggestions, params, ...sheetProps }) {
  const [text, setText] = useState('');
  const query = useSuggestions({ query: useDebouncedValue(text.trim(), 150), ...params });
  const data = query.isPaused ? undefined : query.data;

  return (
    <SearchSheet
      text={text}
      onChangeText={setText}
      items={data?.items ?? []}
      status={!data && <QueryPlaceholder query={query} />}
      {...sheetProps}
    />
  );
}
