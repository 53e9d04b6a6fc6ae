import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAirlines } from '../../api/flights';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { QueryPlaceholder, RetryBanner } from '../../components/QueryContent';
import Screen, { useScreenContentStyle } from '../../components/Screen';
import TextField from '../../components/TextField';
import useCallPhone from '../../hooks/useCallPhone';
import useRefreshControl from '../../hooks/useRefreshControl';
import { joinParts } from '../../utils/text';
import AirlineBadge from './AirlineBadge';
import searchAirlines from './searchAirlines';

function AirlineRow({ airline }) {
  const callPhone = useCallPhone();
  const { code, name, countryName, phone } = airline;

  return (
    <ListRow
      leading={<AirlineBadge code={code} />}
      title={name}
      subtitle={joinParts(phone ?? 'No number listed', countryName)}
      label={`Call ${name}, ${phone}`}
      trailing={Boolean(phone) && <IconTile icon="phone-outline" />}
      onPress={phone ? () => callPhone(phone) : undefined}
    />
  );
}

function AirlineList({ text }) {
  const query = useAirlines();
  const contentStyle = useScreenContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const airlines = useMemo(() => searchAirlines(query.data?.items ?? [], text), [query.data, text]);

  const emptyState = text.trim() ? (
    <EmptyState
      icon="magnify"
      title="No airline found"
      message="Try its name or two-letter code."
    />
  ) : (
    <EmptyState
      icon="phone-outline"
      title="No airlines listed yet"
      action={{ title: 'Refresh', onPress: query.refetch }}
    />
  );

  return (
    <FlatList
      data={airlines}
      keyExtractor={airline => airline.code}
      renderItem={({ item }) => <AirlineRow airline={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<RetryBanner query={query} />}
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      contentContainerStyle={[contentStyle, styles.content]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    />
  );
}

/** The optional param `airlineCode` opens the list on that airline. */
export default function AirlineContactsScreen({ route }) {
  const [text, setText] = useState(route.params?.airlineCode ?? '');

  return (
    <Screen
      title="Airline contacts"
      isScrollable={false}
      headerContent={
        <TextField
          aria-label="Airline name or code"
          placeholder="Airline name or code"
          icon="magnify"
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
        />
      }
    >
      <AirlineList text={text} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 0 },
});
