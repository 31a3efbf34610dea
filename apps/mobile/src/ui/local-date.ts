import type { DateType } from 'react-native-ui-datepicker';

/** Returns the start of the `YYYY-MM-DD` day in the device's time zone, which the picker uses. */
export function parseLocalDate(isoDate: string | undefined): Date | undefined {
  return isoDate === undefined ? undefined : new Date(`${isoDate}T00:00:00`);
}

/** Returns the `YYYY-MM-DD` day on which `pickedDate` falls in the device's time zone. */
export function formatLocalDate(pickedDate: DateType): string | undefined {
  if (!pickedDate) {
    return undefined;
  }
  const date = new Date(pickedDate.valueOf());
  const utcTime = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcTime).toISOString().slice(0, 10);
}
