import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { KeyValueRow } from '../../../ui/key-value-row';
import { Pressable } from '../../../ui/pressable';
import { ProgressBar } from '../../../ui/progress-bar';
import { RowGroup } from '../../../ui/row-group';
import { rowStyles } from '../../../ui/row-styles';
import { SectionHeader } from '../../../ui/section-header';
import { SPACING } from '../../../ui/tokens';
import { formatReceiptCount } from '../../receipts/format-receipt-count';
import { openReportRows } from '../open-report-rows';
import type { ReportSectionProps } from './report-section-props';

const MAX_SERVICE_COUNT = 5;

export function ServiceSection({ report, range }: ReportSectionProps) {
  const { t } = useLingui();
  const services = report.services.slice(0, MAX_SERVICE_COUNT);
  const [mostUsedService] = services;
  if (!mostUsedService) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t`Most used services`} />
      <RowGroup>
        {services.map(({ id, name, receiptCount }) => (
          <View key={id} style={rowStyles.container}>
            <Pressable
              onPress={() => openReportRows('receipts', { ...range, serviceId: id })}
              style={rowStyles.content}
            >
              <View style={styles.lines}>
                <KeyValueRow
                  accessible={false}
                  variant="small"
                  emphasized
                  label={name}
                  value={formatReceiptCount(receiptCount)}
                />
                <View aria-hidden>
                  <ProgressBar
                    label={name}
                    color="accent"
                    progress={receiptCount / mostUsedService.receiptCount}
                  />
                </View>
              </View>
              <Icon icon={ChevronRight} size={18} color="textMuted" />
            </Pressable>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: SPACING.xs },
});
