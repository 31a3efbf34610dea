import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { DateRange } from '@shoe-repair/domain/date-range';
import { MAX_REPORT_YEARS } from '@shoe-repair/domain/limits';
import {
  getPresetRange,
  isWithinReportLimit,
  type ReportPreset,
} from '@shoe-repair/domain/report-range';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useFormat } from '../../i18n/use-format';
import { useFormatDateRange } from '../../i18n/use-format-date-range';
import { useToday } from '../../i18n/use-today';
import { DateRangePickerSheet } from '../../ui/date-range-picker-sheet';
import { IconButton } from '../../ui/icon-button';
import type { Option } from '../../ui/option-list';
import { OptionSheet } from '../../ui/option-sheet';
import { SegmentedControl } from '../../ui/segmented-control';
import { showErrorToast } from '../../ui/toast';

/** A preset follows the current date; a picked range does not. */
export type RangeSelection = ReportPreset | DateRange;

interface RangeSelectorProps {
  selection: RangeSelection;
  /** The dates that `selection` stands for. */
  range: DateRange;
  onChange: (selection: RangeSelection) => void;
}

export function RangeSelector({ selection, range, onChange }: RangeSelectorProps) {
  const { t } = useLingui();
  const { firstDayOfWeek } = useFormat();
  const formatDateRange = useFormatDateRange();
  const today = useToday();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const preset = typeof selection === 'string' ? selection : null;
  const segments: Option<ReportPreset>[] = [
    { value: 'today', label: t`Today` },
    { value: 'lastSevenDays', label: t({ message: '7 days', comment: 'The last seven days' }) },
    { value: 'thisMonth', label: t({ message: 'Month', comment: 'This month so far' }) },
  ];
  const menuOptions: Option<ReportPreset | 'custom'>[] = [
    createPresetOption('yesterday', t`Yesterday`),
    createPresetOption('lastMonth', t`Last month`),
    createPresetOption('thisYear', t`This year`),
    createPresetOption('lastYear', t`Last year`),
    { value: 'custom', label: t`Choose dates`, description: t`Pick the first and the last day` },
  ];

  function createPresetOption(value: ReportPreset, label: string): Option<ReportPreset> {
    const { startDate, endDate } = getPresetRange(value, today);
    return { value, label, description: formatDateRange(startDate, endDate) };
  }

  function selectRange(pickedRange: DateRange) {
    if (isWithinReportLimit(pickedRange)) {
      onChange(pickedRange);
    } else {
      showErrorToast(formatLimitMessage(MAX_REPORT_YEARS));
    }
  }

  return (
    <>
      <SegmentedControl
        label={t`Report period`}
        options={segments}
        value={preset}
        onChange={onChange}
        trailing={
          <IconButton
            icon={Calendar}
            label={t`Other dates`}
            shape="chip"
            variant={segments.some(({ value }) => value === preset) ? 'filled' : 'primary'}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <OptionSheet
        visible={isMenuVisible}
        title={t`Other dates`}
        options={menuOptions}
        value={preset ?? 'custom'}
        onChange={(value) => (value === 'custom' ? setIsCalendarVisible(true) : onChange(value))}
        onClose={() => setIsMenuVisible(false)}
      />
      <DateRangePickerSheet
        visible={isCalendarVisible}
        title={t`Choose dates`}
        value={range}
        today={today}
        firstDayOfWeek={firstDayOfWeek}
        onChange={selectRange}
        onClose={() => setIsCalendarVisible(false)}
      />
    </>
  );
}

function formatLimitMessage(yearCount: number): string {
  return plural(yearCount, {
    one: 'A report covers at most # year. Choose a shorter period.',
    other: 'A report covers at most # years. Choose a shorter period.',
  });
}
