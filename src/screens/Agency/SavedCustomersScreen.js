import { useState } from 'react';

import {
  useDeleteGstProfile,
  useDeleteSavedTraveller,
  useGstProfiles,
  useSavedTravellers,
} from '../../api/customers';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { formatMobile, formatTitledName, joinParts } from '../../utils/text';

const LIST_LIMIT = 50;

const KINDS = [
  { value: 'travellers', label: 'Travellers' },
  { value: 'gst', label: 'GST profiles' },
];

function SavedList({ query, deletion, describeItem, isSearching }) {
  const [removedItem, setRemovedItem] = useState(null);
  const closeSheet = () => setRemovedItem(null);
  const emptyState = isSearching ? (
    <EmptyState
      icon="account-search-outline"
      title="Nobody matches"
      message="Check the spelling."
    />
  ) : (
    <EmptyState
      icon="account-star-outline"
      title="Nothing saved yet"
      message="We save these from each booking, and suggest them the next time you book."
    />
  );

  function renderRow(item) {
    const rowProps = describeItem(item);
    return (
      <ListRow
        key={item.id}
        {...rowProps}
        trailing={
          <IconButton
            icon="delete-outline"
            label={`Remove ${rowProps.title}`}
            color="textMuted"
            onPress={() => setRemovedItem(item)}
          />
        }
      />
    );
  }

  return (
    <>
      <QueryContent query={query}>
        {({ items }) =>
          items.length > 0 ? <ListCard>{items.map(renderRow)}</ListCard> : emptyState
        }
      </QueryContent>
      {query.data?.items.length === LIST_LIMIT && (
        <Text color="textMuted" align="center">
          These are the latest {LIST_LIMIT}. Search to find others.
        </Text>
      )}
      {removedItem && (
        <ConfirmSheet
          title={`Remove ${describeItem(removedItem).title}?`}
          message="We stop suggesting these details. Existing bookings don’t change."
          confirmTitle="Remove"
          isDanger
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(removedItem.id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function TravellerList({ text }) {
  return (
    <SavedList
      query={useSavedTravellers({ text, limit: LIST_LIMIT })}
      deletion={useDeleteSavedTraveller()}
      isSearching={Boolean(text)}
      describeItem={traveller => ({
        icon: 'account-outline',
        title: formatTitledName(traveller),
        subtitle: joinParts(
          formatMobile(traveller.mobile),
          traveller.passportNo && 'Passport saved',
        ),
      })}
    />
  );
}

function GstProfileList({ text }) {
  return (
    <SavedList
      query={useGstProfiles({ text, limit: LIST_LIMIT })}
      deletion={useDeleteGstProfile()}
      isSearching={Boolean(text)}
      describeItem={profile => ({
        icon: 'domain',
        title: profile.companyName,
        subtitle: profile.gstin,
      })}
    />
  );
}

export default function SavedCustomersScreen() {
  const [kind, setKind] = useState('travellers');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Screen title="Saved customers">
      <SegmentedControl label="Show" options={KINDS} value={kind} onChange={setKind} />
      <TextField
        aria-label="Search by name"
        placeholder="Search by name"
        icon="magnify"
        autoCorrect={false}
        maxLength={100}
        value={text}
        onChangeText={setText}
      />
      {kind === 'travellers' ? (
        <TravellerList text={searchText} />
      ) : (
        <GstProfileList text={searchText} />
      )}
    </Screen>
  );
}
