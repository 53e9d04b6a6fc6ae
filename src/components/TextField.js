import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import colors from '../constants/colors';
import spacing, { radius } from '../constants/spacing';
import { fonts } from '../constants/typography';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import IconButton from './IconButton';
import { useScrollArea } from './ScrollArea';
import { MAX_FONT_SCALE } from './Text';

// Android shows no keyboard for an input that takes the focus before its sheet or screen does.
const AUTO_FOCUS_DELAY_MS = 200;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
// iOS's number pads have no return key. This adds a Done button above them.
const DONE_KEY = { enterKeyHint: 'done' };

/** The keyboard and autofill of each kind of input. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  mobile: { inputMode: 'tel', autoComplete: 'tel', ...DONE_KEY },
  email: { inputMode: 'email', autoComplete: 'email', ...VERBATIM },
  password: { autoComplete: 'current-password', ...VERBATIM },
  amount: { inputMode: 'decimal', ...DONE_KEY },
  number: { inputMode: 'numeric', ...DONE_KEY },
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
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useRef(null);
  const { setFocusedView } = useScrollArea();

  useEffect(() => {
    if (!autoFocus) {
      return undefined;
    }
    const timeoutId = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [autoFocus]);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedView(inputRef.current);
    return () => setFocusedView(null);
  }, [isFocused, setFocusedView]);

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
          ref={inputRef}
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
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 84, paddingVertical: spacing.md, verticalAlign: 'top' },
  revealButton: { marginRight: -spacing.md },
});
