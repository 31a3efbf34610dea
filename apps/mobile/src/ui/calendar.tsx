import { formatCalendarDate, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import { getMonthStart, listMonthWeeks, type DateRange } from '@shoe-repair/domain/date-range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarDay } from './calendar-day';
import { CalendarHeader } from './calendar-header';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from './tokens';
import { useInterfaceLanguage } from './use-interface-language';

export interface CalendarOptions {
  today: CalendarDate;
  /** 0 is Sunday, 1 is Monday and 6 is Saturday. */
  firstDayOfWeek: number;
  /** Inclusive. */
  minDate?: CalendarDate;
}

interface CalendarProps extends CalendarOptions {
  mode: 'date' | 'range';
  selection: DateRange;
  onDatePress: (date: CalendarDate) => void;
}

export function Calendar({
  today,
  firstDayOfWeek,
  minDate,
  mode,
  selection,
  onDatePress,
}: CalendarProps) {
  const [monthStart, setMonthStart] = useState(() => getMonthStart(selection.startDate));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks = listMonthWeeks(monthStart, firstDayOfWeek);

  return (
    <View>
      <CalendarHeader
        monthStart={monthStart}
        hasYearButtons={mode === 'range'}
        onChange={setMonthStart}
      />
      <WeekdayNames dates={weeks[0] ?? []} />
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <CalendarDay
              key={date}
              role={mode === 'range' ? 'checkbox' : 'radio'}
              date={date}
              selection={selection}
              isToday={date === today}
              isOutsideMonth={date < monthStart || date >= nextMonthStart}
              disabled={minDate !== undefined && date < minDate}
              onPress={() => onDatePress(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function WeekdayNames({ dates }: { dates: CalendarDate[] }) {
  const language = useInterfaceLanguage();
  // Arabic has no abbreviated weekday names, so its `short` names do not fit a column.
  const weekday = language === 'ar' ? 'narrow' : 'short';
  return (
    <View aria-hidden style={styles.week}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="caption"
          weight="medium"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatCalendarDate(date, language, { weekday })}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.md },
});
