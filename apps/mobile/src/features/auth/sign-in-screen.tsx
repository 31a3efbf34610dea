import { Trans, useLingui } from '@lingui/react/macro';
import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../forms/form-text-field';
import { useSchemaForm } from '../../forms/use-schema-form';
import { Button } from '../../ui/button';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Illustration } from '../../ui/illustration';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useSendSignInCode } from './auth-queries';
import { LanguageButton } from './language-button';

/** Keeps the error message and the button, both below the email field, above the keyboard. */
const SUBMIT_BUTTON_CLEARANCE = 136;

const signInFormSchema = createSignInCodeEndpoint.input.pick({ email: true });

export function SignInScreen() {
  return (
    <Screen>
      <FormScrollView caretClearance={SUBMIT_BUTTON_CLEARANCE}>
        <View style={styles.content}>
          <Illustration pictures={['runningShoe', 'mansShoe', 'highHeeledShoe']} />
          <View style={styles.introduction}>
            <Text role="heading" variant="display" align="center">
              <Trans comment="Slogan; a pair of shoes">Every pair, accounted&nbsp;for.</Trans>
            </Text>
            <Text color="textMuted" align="center" style={styles.tagline}>
              <Trans>Whose it is, when it is due and what is still owed.</Trans>
            </Text>
          </View>
          <EmailForm />
        </View>
        <LanguageButton />
      </FormScrollView>
    </Screen>
  );
}

function EmailForm() {
  const { t } = useLingui();
  const router = useRouter();
  const form = useSchemaForm(signInFormSchema, { email: '' });
  const sendCode = useSendSignInCode((email) =>
    router.navigate({ pathname: '/sign-in-code', params: { email } }),
  );
  const submitForm = form.handleSubmit(({ email }) => {
    if (!sendCode.isPending) {
      sendCode.mutate(email);
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="email"
        label={t`Email`}
        placeholder={t`you@example.com`}
        icon={Mail}
        ltr
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t`Send me a code`} pending={sendCode.isPending} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    width: '100%',
    maxWidth: 420,
    paddingTop: SPACING.xl,
  },
  introduction: { alignItems: 'center', gap: SPACING.md },
  tagline: { maxWidth: 210 },
  form: { gap: SPACING.md, paddingTop: SPACING.md },
});
