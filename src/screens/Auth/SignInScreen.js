import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';

import { signIn, useStartSession } from '../../api/auth';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Form from '../../components/form/Form';
import FormTextField from '../../components/form/FormTextField';
import useForm from '../../components/form/useForm';
import LinkButton from '../../components/LinkButton';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import ScrollArea from '../../components/ScrollArea';
import Text from '../../components/Text';
import colors from '../../constants/colors';
import spacing from '../../constants/spacing';
import useIsOnline from '../../hooks/useIsOnline';
import { OFFLINE_REASON } from '../../utils/errorMessages';
import { passwordSchema } from '../../utils/validation';
import IdentifierField from './IdentifierField';
import { AUTH_MESSAGES, identifierSchema } from './schemas';
import SignInHero, { CARD_OVERLAP } from './SignInHero';

const SCHEMA = v.object({ identifier: identifierSchema, password: passwordSchema });

export default function SignInScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const startSession = useStartSession();
  const form = useForm({
    initialValues: { identifier: '', password: '' },
    schema: SCHEMA,
    messages: AUTH_MESSAGES,
    onSubmit: async credentials => startSession(await signIn(credentials)),
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollArea contentStyle={{ paddingBottom: insets.bottom + spacing.xl }}>
        <SignInHero />
        <Card gap="lg" style={styles.card}>
          <Text role="heading" variant="title">
            Sign in
          </Text>
          {!isOnline && <Notice icon="wifi-off">{OFFLINE_REASON}</Notice>}
          <Form form={form}>
            <IdentifierField />
            <FormTextField
              name="password"
              label="Password"
              kind="password"
              icon="lock-outline"
              returnKeyType="go"
              onSubmitEditing={() => form.submitForm()}
            />
          </Form>
          <LinkButton
            title="Forgot password?"
            style={styles.forgotLink}
            onPress={() =>
              navigation.navigate('ForgotPassword', { identifier: form.values.identifier })
            }
          />
          <Button
            title="Sign in"
            isRound
            isDisabled={!isOnline}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Card>
        <Row gap="xs" justify="center" isWrapping>
          <Text color="textMuted">New here?</Text>
          <LinkButton
            title="Register your agency"
            onPress={() => navigation.navigate('Register')}
          />
        </Row>
      </ScrollArea>
      <View style={[styles.statusBarFill, { height: insets.top }]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  card: {
    marginTop: -CARD_OVERLAP,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xl,
    padding: 20,
  },
  forgotLink: { alignSelf: 'flex-end' },
  statusBarFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primary,
  },
});
