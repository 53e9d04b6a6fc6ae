import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import spacing from '../../constants/spacing';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import BookingList from './BookingList';

const MIN_TEXT_LENGTH = 2;

export default function BookingSearchScreen() {
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());

  return (
    <Screen title="Find a booking" isScrollable={false}>
      <View style={styles.field}>
        <TextField
          label="PNR, reference, traveller or phone"
          icon="magnify"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={100}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      {text.length < MIN_TEXT_LENGTH ? (
        <EmptyState
          icon="text-search"
          title="Search all your bookings"
          message="The first letters of a name are enough, or the last 4 digits of a phone number."
        />
      ) : (
        <BookingList
          filters={{ text }}
          emptyState={
            <EmptyState
              icon="magnify-close"
              title="No booking found"
              message="Check the spelling, or try only the last name."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
