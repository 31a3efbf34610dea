import { formatCalendarDate, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import type { DateRange } from '@shoe-repair/domain/date-range';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { COMPACT_MAX_FONT_SCALE, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from './tokens';
import { useInterfaceLanguage } from './use-interface-language';

const LABEL_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' } as const;

interface CalendarDayProps {
  role: 'radio' | 'checkbox';
  date: CalendarDate;
  selection: DateRange;
  isToday: boolean;
  /** Renders an empty cell. */
  isOutsideMonth: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  role,
  date,
  selection: { startDate, endDate },
  isToday,
  isOutsideMonth,
  disabled,
  onPress,
}: CalendarDayProps) {
  const styles = useStyles();
  const language = useInterfaceLanguage();
  const isSelected = startDate <= date && date <= endDate;
  const isEndpoint = date === startDate || date === endDate;

  if (isOutsideMonth) {
    return <View style={styles.cell} />;
  }
  return (
    <Pressable
      role={role}
      aria-label={formatCalendarDate(date, language, LABEL_FORMAT)}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && !isSelected && styles.today,
        isSelected && styles.selected,
        date === startDate && styles.rangeStart,
        date === endDate && styles.rangeEnd,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.content, isEndpoint && styles.endpoint]}>
        <Text
          weight={isEndpoint || isToday ? 'semibold' : 'regular'}
          color={isEndpoint ? 'onPrimary' : 'text'}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {new Date(date).getUTCDate()}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  content: { flexGrow: 1, justifyContent: 'center' },
  today: { borderRadius: RADIUS.chip, backgroundColor: colors.fill },
  selected: { backgroundColor: colors.accentSubtle },
  rangeStart: { borderTopStartRadius: RADIUS.chip, borderBottomStartRadius: RADIUS.chip },
  rangeEnd: { borderTopEndRadius: RADIUS.chip, borderBottomEndRadius: RADIUS.chip },
  endpoint: { borderRadius: RADIUS.chip, backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
}));
