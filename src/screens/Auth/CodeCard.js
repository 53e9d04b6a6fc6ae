import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import Card from '../../components/Card';
import Column from '../../components/Column';
import FieldFrame from '../../components/FieldFrame';
import { useFormField } from '../../components/form/Form';
import IconTile from '../../components/IconTile';
import LinkButton from '../../components/LinkButton';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing, { radius } from '../../constants/spacing';
import { textVariants } from '../../constants/typography';
import useSecondsUntil from '../../hooks/useSecondsUntil';
import { getNow } from '../../utils/clock';
import { formatCountdown } from '../../utils/dates';
import { showErrorToast, showToast } from '../../utils/toast';
import { AUTH_MESSAGES, CODE_LENGTH } from './schemas';

const RESEND_DELAY_MS = 30_000;

const getResendTime = () => new Date(getNow() + RESEND_DELAY_MS).toISOString();

function ResendLink({ onResend }) {
  const [resendAt, setResendAt] = useState(getResendTime);
  const remainingSeconds = useSecondsUntil(resendAt);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      setResendAt(getResendTime());
      showToast('We sent a new code');
    },
    onError: error => showErrorToast(error, AUTH_MESSAGES),
  });

  if (remainingSeconds > 0 || resend.isPending) {
    return <Text color="textMuted">Resend in {formatCountdown(remainingSeconds)}</Text>;
  }
  return <LinkButton title="Resend code" onPress={resend.mutate} />;
}

/** Six boxes bound to the form value `code`, with a resend link. */
export default function CodeCard({ message, onResend }) {
  const { error, setValue, frameRef } = useFormField('code');
  return (
    <Card gap="lg" style={styles.card}>
      <IconTile icon="message-text-lock-outline" size={56} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          Enter the 6-digit code
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      <View style={styles.boxes}>
        <FieldFrame error={error} frameRef={frameRef}>
          <OtpInput
            numberOfDigits={CODE_LENGTH}
            type="numeric"
            focusColor={colors.primary}
            onTextChange={setValue}
            textInputProps={{ 'aria-label': 'Code', autoComplete: 'one-time-code' }}
            theme={{ pinCodeContainerStyle: styles.box, pinCodeTextStyle: styles.digit }}
          />
        </FieldFrame>
      </View>
      <ResendLink onResend={onResend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  boxes: { alignSelf: 'stretch' },
  box: { width: '15%', height: 54, borderColor: colors.inputBorder, borderRadius: radius.control },
  digit: { ...textVariants.title, color: colors.text },
});
