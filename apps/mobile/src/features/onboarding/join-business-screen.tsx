import { useLingui } from '@lingui/react/macro';
import { joinBusinessEndpoint } from '@shoe-repair/contract/team';
import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { FormTextField } from '../../forms/form-text-field';
import { SaveButton } from '../../forms/save-button';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSchemaForm } from '../../forms/use-schema-form';
import { Footer } from '../../ui/footer';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useJoinBusiness } from './onboarding-queries';

export function JoinBusinessScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const form = useSchemaForm(joinBusinessEndpoint.input, { inviteCode: '', name: '' });
  const joinBusiness = useJoinBusiness((message) => form.setError('inviteCode', { message }));
  const { discardSheet } = useDiscardConfirmation(form.formState.isDirty);

  return (
    <Screen>
      <ScreenHeader title={t`Join a business`} onBack={() => router.back()} />
      <FormScrollView submitCount={form.formState.submitCount}>
        <FormTextField
          control={form.control}
          name="inviteCode"
          label={t`Invite code`}
          hint={t`The owner creates one under Business, then Team.`}
          icon={KeyRound}
          ltr
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t`Your name`}
          icon={UserRound}
          hint={t`Your team sees it in the history of each receipt.`}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
      </FormScrollView>
      <Footer>
        <SaveButton
          label={t`Join business`}
          pending={joinBusiness.isPending}
          onPress={form.handleSubmit((input) => joinBusiness.mutate(input))}
        />
      </Footer>
      {discardSheet}
    </Screen>
  );
}
