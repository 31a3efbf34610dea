import { Trans, useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useAccountQuery } from '../../session/use-account-query';
import { ButtonRow } from '../../ui/button-row';
import { IconCircle } from '../../ui/icon-circle';
import { Illustration } from '../../ui/illustration';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { DeleteAccountButton } from '../account-deletion/delete-account-button';
import { ScheduledDeletionBanner } from '../account-deletion/scheduled-deletion-banner';
import { SignOutButton } from '../auth/sign-out-button';

export function WelcomeScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const email = useAccountQuery().data?.user.email;

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.content}>
          <Illustration pictures={['hikingBoot', 'handbag', 'womansBoot']} />
          <Text role="heading" variant="title" align="center">
            <Trans>Welcome to the counter</Trans>
          </Text>
          <RowGroup>
            <ListRow
              leading={<IconCircle icon={Store} tone="accent" />}
              title={t`Create a business`}
              subtitle={t`I own or run the shop`}
              chevron
              onPress={() => router.navigate('/create-business')}
            />
            <ListRow
              leading={<IconCircle icon={Users} />}
              title={t`Join a business`}
              subtitle={t`I have an invite code`}
              chevron
              onPress={() => router.navigate('/join-business')}
            />
          </RowGroup>
          <ScheduledDeletionBanner />
        </View>
        <View>
          <Text variant="small" color="textMuted" align="center" ltr>
            {email}
          </Text>
          <ButtonRow>
            <SignOutButton />
            <DeleteAccountButton />
          </ButtonRow>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.xl },
});
