import { useLingui } from '@lingui/react/macro';
import { formatCalendarDate, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import { getMonthStart } from '@shoe-repair/domain/date-range';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from './tokens';
import { useInterfaceLanguage } from './use-interface-language';

const MONTHS_PER_YEAR = 12;

interface CalendarHeaderProps {
  monthStart: CalendarDate;
  hasYearButtons: boolean;
  onChange: (monthStart: CalendarDate) => void;
}

export function CalendarHeader({ monthStart, hasYearButtons, onChange }: CalendarHeaderProps) {
  const { t } = useLingui();
  const language = useInterfaceLanguage();
  const addMonths = (monthCount: number) => onChange(getMonthStart(monthStart, monthCount));

  return (
    <View style={styles.header}>
      {hasYearButtons && (
        <IconButton
          icon={ChevronsLeft}
          label={t`Previous year`}
          variant="ghost"
          onPress={() => addMonths(-MONTHS_PER_YEAR)}
        />
      )}
      <IconButton icon={ChevronLeft} label={t`Previous month`} onPress={() => addMonths(-1)} />
      <Text
        aria-live="polite"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {formatCalendarDate(monthStart, language, { month: 'long', year: 'numeric' })}
      </Text>
      <IconButton icon={ChevronRight} label={t`Next month`} onPress={() => addMonths(1)} />
      {hasYearButtons && (
        <IconButton
          icon={ChevronsRight}
          label={t`Next year`}
          variant="ghost"
          onPress={() => addMonths(MONTHS_PER_YEAR)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
