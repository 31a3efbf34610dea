import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import { useSignOut } from '../../session/use-sign-out';
import { Button } from '../../ui/button';

export function SignOutButton() {
  const { t } = useLingui();
  const signOut = useSignOut();
  return <Button variant="ghost" compact icon={LogOut} label={t`Sign out`} onPress={signOut} />;
}
