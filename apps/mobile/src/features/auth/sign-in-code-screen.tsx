import { Plural, Trans, useLingui } from '@lingui/react/macro';
import { createSessionEndpoint, EMAIL_CODE_LIFETIME_MINUTES } from '@shoe-repair/contract/auth';
import { useLocalSearchParams, useRouter } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { StyleSheet, View } from 'react-native';
import { useSchemaForm } from '../../forms/use-schema-form';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { FormScrollView } from '../../ui/form-scroll-view';
import { IconCircle } from '../../ui/icon-circle';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { useSendSignInCode, useSignIn } from './auth-queries';
import { EmailCodeField } from './email-code-field';

export function SignInCodeScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { email } = useLocalSearchParams<{ email: string }>();
  const form = useSchemaForm(createSessionEndpoint.input, { email, code: '' });
  const signIn = useSignIn((message) => form.setError('code', { message }));
  const resendCode = useSendSignInCode(() => {
    form.reset();
    showSuccessToast(t`A new code is on its way.`);
  });
  const submitForm = form.handleSubmit((credentials) => {
    if (!signIn.isPending) {
      signIn.mutate(credentials);
    }
  });

  return (
    <Screen>
      <ScreenHeader onBack={() => router.back()} />
      <FormScrollView>
        <Instructions email={email} />
        <EmailCodeField control={form.control} name="code" onComplete={() => void submitForm()} />
        <Button
          variant="ghost"
          compact
          label={t`Send a new code`}
          pending={resendCode.isPending}
          onPress={() => resendCode.mutate(email)}
        />
      </FormScrollView>
      <Footer>
        <ButtonRow>
          <Button variant="secondary" label={t`Cancel`} onPress={() => router.back()} />
          <Button label={t`Sign in`} pending={signIn.isPending} onPress={submitForm} />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

function Instructions({ email }: { email: string }) {
  const minuteCount = EMAIL_CODE_LIFETIME_MINUTES;
  return (
    <View style={styles.instructions}>
      <IconCircle icon={MailCheck} tone="accent" size="large" />
      <Text role="heading" variant="title" align="center">
        <Trans>Check your email</Trans>
      </Text>
      <Text weight="semibold" align="center" ltr style={styles.email}>
        {email}
      </Text>
      <Text color="textMuted" align="center">
        <Plural
          value={minuteCount}
          one="Enter the code we sent. It works for # minute."
          other="Enter the code we sent. It works for # minutes."
        />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  email: { alignSelf: 'stretch' },
});
