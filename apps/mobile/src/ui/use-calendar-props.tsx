import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { I18nManager } from 'react-native';
import type { DatePickerBaseProps } from 'react-native-ui-datepicker';

import { Icon } from './icon';
import { parseLocalDate } from './local-date';
import { MIN_TOUCH_SIZE } from './tokens';
import { useCalendarStyles } from './use-calendar-styles';
import { useInterfaceLanguage } from './use-interface-language';

const WEEKDAYS_HEIGHT = 32;
const MAX_WEEK_COUNT = 6;
const ARROW_ICONS = {
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
};

export interface CalendarOptions {
  /** 0 is Sunday, 1 is Monday and 6 is Saturday. */
  firstDayOfWeek: number;
  /** `YYYY-MM-DD`, inclusive. */
  minDate?: string;
  /** `YYYY-MM-DD`, inclusive. */
  maxDate?: string;
}

/** Returns the picker props that the single and range modes share. */
export function useCalendarProps({ firstDayOfWeek, minDate, maxDate }: CalendarOptions) {
  const locale = useInterfaceLanguage();
  const styles = useCalendarStyles();
  // The picker returns to the selected month whenever a date prop changes identity.
  const limits = useMemo(
    () => ({ minDate: parseLocalDate(minDate), maxDate: parseLocalDate(maxDate) }),
    [minDate, maxDate],
  );
  return {
    ...limits,
    locale,
    styles,
    firstDayOfWeek,
    numerals: 'latn',
    components: ARROW_ICONS,
    weekdaysHeight: WEEKDAYS_HEIGHT,
    containerHeight: WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    // The picker reverses its rows when `I18nManager.isRTL`; an RTL parent would reverse them again.
    style: I18nManager.isRTL ? { direction: 'ltr' } : undefined,
  } satisfies DatePickerBaseProps;
}
