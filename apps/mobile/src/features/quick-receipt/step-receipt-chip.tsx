import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useIsPremium } from '../../session/membership-context';
import { Chip } from '../../ui/chip';
import { useRequirePremium } from '../billing/use-require-premium';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

/** Switches to the step form. It is offered only while there is no input to lose. */
export function StepReceiptChip() {
  const { t } = useLingui();
  const router = useRouter();
  const params = useLocalSearchParams();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const { isDirty } = useFormState({ control: useReceiptFormContext().control });
  if (isDirty) {
    return null;
  }
  return (
    <Chip
      label={t`Step receipt`}
      locked={!isPremium}
      onPress={() => requirePremium(() => router.replace({ pathname: '/drafts/new', params }))}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 140 },
});
