import type { DatePickerBaseProps } from 'react-native-ui-datepicker';

import { useTheme } from './theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { useFontStyle } from './typography';

export function useCalendarStyles(): DatePickerBaseProps['styles'] {
  const { colors } = useTheme();
  const label = { ...useFontStyle('body'), color: colors.text };
  const strongLabel = { ...useFontStyle('body', 'semibold'), color: colors.text };
  const weekdayLabel = { ...useFontStyle('caption', 'medium'), color: colors.textMuted };
  const selectedLabel = { ...strongLabel, color: colors.onPrimary };
  const cell = { borderRadius: RADIUS.chip };
  const selectedCell = { ...cell, backgroundColor: colors.primary };
  const selector = { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE } as const;
  const arrowButton = {
    ...selector,
    alignItems: 'center',
    width: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  } as const;
  return {
    header: { marginBottom: SPACING.xs },
    button_prev: arrowButton,
    button_next: arrowButton,
    month_selector: selector,
    month_selector_label: strongLabel,
    year_selector: selector,
    year_selector_label: strongLabel,
    weekday_label: weekdayLabel,
    day: cell,
    day_label: label,
    today: { backgroundColor: colors.fill },
    today_label: strongLabel,
    selected: selectedCell,
    selected_label: selectedLabel,
    range_middle: { borderRadius: 0, backgroundColor: colors.accentSubtle },
    range_middle_label: label,
    disabled: { opacity: DISABLED_OPACITY },
    month: cell,
    month_label: label,
    selected_month: selectedCell,
    selected_month_label: selectedLabel,
    year: cell,
    year_label: label,
    selected_year: selectedCell,
    selected_year_label: selectedLabel,
  };
}
