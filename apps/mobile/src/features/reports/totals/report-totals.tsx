import { Trans } from '@lingui/react/macro';
import { isSingleDay } from '@shoe-repair/domain/date-range';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { ReportColumns } from '../report-columns';
import { CollectedCard } from './collected-card';
import { DrawerSection } from './drawer-section';
import { IntakeCards } from './intake-cards';
import { MemberSection } from './member-section';
import { ReceivablesSection } from './receivables-section';
import type { ReportSectionProps } from './report-section-props';
import { ServiceSection } from './service-section';

export function ReportTotals({ report, range }: ReportSectionProps) {
  return (
    <ReportColumns
      primary={
        <>
          <CollectedCard report={report} range={range} />
          {isSingleDay(range) && (
            <>
              <DrawerSection report={report} range={range} />
              <MemberSection report={report} range={range} />
            </>
          )}
        </>
      }
      secondary={
        <>
          <IntakeCards report={report} range={range} />
          <ReceivablesSection receivables={report.receivables} />
          <ServiceSection report={report} range={range} />
          <Text variant="small" color="textMuted" style={styles.disclaimer}>
            <Trans>
              These figures are not profit. They show job value and payments, without your costs.
            </Trans>
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.xs },
});
