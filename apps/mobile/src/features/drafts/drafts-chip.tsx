import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useIsPremium } from '../../session/membership-context';
import { Chip } from '../../ui/chip';
import { useRequirePremium } from '../billing/use-require-premium';

export function DraftsChip() {
  const { t } = useLingui();
  const router = useRouter();
  const requirePremium = useRequirePremium();
  return (
    <Chip
      label={t`Drafts`}
      locked={!useIsPremium()}
      onPress={() => requirePremium(() => router.navigate('/drafts'))}
    />
  );
}
