import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import colors from '../constants/colors';
import spacing from '../constants/spacing';
import Button from './Button';
import Card from './Card';
import ChoiceRow from './ChoiceRow';
import Pill from './Pill';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

/** Adds `value` to `values`, or removes it. With `isSingle` it replaces the others. */
export function toggleValue(values = [], value, isSingle = false) {
  if (values.includes(value)) {
    return values.filter(other => other !== value);
  }
  return isSingle ? [value] : [...values, value];
}

/**
 * The filter sheet of every list. `categories` is `[{key, label, isSingle?, options: [{value,
 * label, description?}]}]`, and `filters` maps a category's key to its selected values.
 */
export default function FilterSheet({ categories, filters, getApplyTitle, onApply, onClose }) {
  const [draft, setDraft] = useState(filters);
  const [activeKey, setActiveKey] = useState(categories[0].key);
  const category = categories.find(({ key }) => key === activeKey);

  function apply() {
    onClose();
    onApply(draft);
  }

  const footer = (
    <>
      <Button title="Clear all" variant="secondary" isFlexible onPress={() => setDraft({})} />
      <Button title={getApplyTitle?.(draft) ?? 'Apply'} isFlexible onPress={apply} />
    </>
  );

  return (
    <Sheet title="Filters" isFullHeight footer={footer} onClose={onClose}>
      <Card isFlush style={styles.columns}>
        <ScrollView role="tablist" style={styles.categories}>
          {categories.map(({ key, label }) => (
            <Touchable
              key={key}
              role="tab"
              label={label}
              aria-selected={key === activeKey}
              onPress={() => setActiveKey(key)}
              style={[styles.category, key === activeKey && styles.activeCategory]}
            >
              <Text variant={key === activeKey ? 'strong' : 'label'} isFlexible>
                {label}
              </Text>
              {draft[key]?.length > 0 && <Pill title={String(draft[key].length)} tone="info" />}
            </Touchable>
          ))}
        </ScrollView>
        <ScrollView
          key={activeKey}
          style={styles.options}
          contentContainerStyle={styles.optionList}
        >
          {category.options.map(option => (
            <ChoiceRow
              key={String(option.value)}
              role={category.isSingle ? 'radio' : 'checkbox'}
              title={option.label}
              subtitle={option.description}
              isSelected={draft[activeKey]?.includes(option.value) ?? false}
              onPress={() =>
                setDraft({
                  ...draft,
                  [activeKey]: toggleValue(draft[activeKey], option.value, category.isSingle),
                })
              }
            />
          ))}
        </ScrollView>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  categories: { flexGrow: 0, width: '38%', backgroundColor: colors.accentSurface },
  category: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 4,
    borderLeftColor: colors.transparent,
  },
  activeCategory: { borderLeftColor: colors.accent, backgroundColor: colors.surface },
  options: { flex: 1 },
  optionList: { paddingHorizontal: spacing.md },
});
