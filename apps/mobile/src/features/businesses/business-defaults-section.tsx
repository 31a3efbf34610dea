import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { SPACING } from '../../ui/tokens';
import { BusinessSettingCard } from './business-setting-card';
import { getTurnaroundOptions } from './get-turnaround-options';

export function BusinessDefaultsSection() {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { business } = useMembership();
  return (
    <View style={styles.row}>
      <BusinessSettingCard
        setting="turnaroundDays"
        label={t({ message: 'Usual turnaround', comment: 'Days from drop-off to pickup' })}
        sheetTitle={t`When is a pair from today usually ready?`}
        options={getTurnaroundOptions(business.turnaroundDays, today, format)}
      />
      <BusinessSettingCard
        setting="language"
        label={t`Business language`}
        sheetTitle={t`Language of receipts and messages`}
        options={LANGUAGE_OPTIONS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
