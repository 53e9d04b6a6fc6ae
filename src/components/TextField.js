import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import { fonts } from '../constants/typography';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';
import { MAX_FONT_SCALE } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** The keyboard and autofill of each kind of input. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  mobile: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', ...VERBATIM },
  password: { autoComplete: 'current-password', ...VERBATIM },
  amount: { inputMode: 'decimal' },
  number: { inputMode: 'numeric' },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
};

/** A labelled input. `kind` is a key of KINDS; other props go to the TextInput. */
export default function TextField({
  label,
  kind = 'text',
  icon = kind === 'amount' ? 'currency-inr' : undefined,
  trailing,
  error,
  warning,
  hint,
  frameRef,
  isFlexible,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame
      label={label}
      error={error}
      warning={warning}
      hint={hint}
      frameRef={frameRef}
      isFlexible={isFlexible}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {Boolean(icon) && <Icon name={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={kind === 'password' && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...KINDS[kind]}
          {...inputProps}
        />
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide the characters' : 'Show the characters'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 84, paddingVertical: spacing.md, verticalAlign: 'top' },
  revealButton: { marginRight: -spacing.md },
});
