import { FlatList } from 'react-native';

import Divider from './Divider';
import ListRow from './ListRow';
import Sheet from './Sheet';
import Text from './Text';
import TextField from './TextField';

/**
 * A type-ahead picker. The caller filters `items` by `text`; `describeItem` returns the props of an
 * item's <ListRow> and its `key`. `status` replaces the no-match message while loading or failed.
 */
export default function SearchSheet({
  title,
  subtitle,
  placeholder,
  text,
  onChangeText,
  items,
  describeItem,
  status,
  onSelect,
  onClose,
}) {
  function renderItem({ item }) {
    const { key, ...rowProps } = describeItem(item);
    return (
      <ListRow
        {...rowProps}
        onPress={() => {
          onClose();
          onSelect(item);
        }}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} isFullHeight onClose={onClose}>
      <TextField
        aria-label={placeholder}
        placeholder={placeholder}
        icon="magnify"
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
      />
      <FlatList
        data={items}
        keyExtractor={item => String(describeItem(item).key)}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          status || (
            <Text color="textMuted" align="center">
              {text.trim()
                ? `Nothing matches “${text.trim()}”. Check the spelling.`
                : 'Start typing to search.'}
            </Text>
          )
        }
      />
    </Sheet>
  );
}
