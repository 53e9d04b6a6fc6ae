import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import { searchAirports } from '../utils/airportSearch';
import SearchSheet from './SearchSheet';
import Text from './Text';

function describeAirport({ code, name, city, countryName }) {
  return {
    key: code,
    title: `${city}, ${countryName}`,
    subtitle: name,
    label: `${code}, ${city}, ${name}`,
    leading: (
      <View style={styles.code}>
        <Text variant="strong" color="accentText">
          {code}
        </Text>
      </View>
    ),
    trailing: false,
  };
}

/** Picks an airport from the bundled data, so it works offline. `onSelect` takes the airport. */
export default function AirportSheet({ title, onSelect, onClose }) {
  const [text, setText] = useState('');
  const airports = useMemo(() => searchAirports(text), [text]);

  return (
    <SearchSheet
      title={title}
      placeholder="City, airport or code"
      text={text}
      onChangeText={setText}
      items={airports}
      describeItem={describeAirport}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minWidth: 52,
    padding: spacing.sm,
    alignItems: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.accentSurface,
  },
});
