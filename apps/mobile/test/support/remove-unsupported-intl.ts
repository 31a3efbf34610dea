// Node has Intl APIs that Hermes lacks. Removing them makes a test fail where a phone would.
import { Platform } from 'react-native';

delete Intl.DisplayNames;
delete Intl.DurationFormat;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.DateTimeFormat.prototype.formatRangeToParts;
delete Intl.NumberFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRangeToParts;

if (Platform.OS === 'ios') {
  delete Intl.NumberFormat.prototype.formatToParts;
  Intl.NumberFormat = class extends Intl.NumberFormat {
    constructor(locales, options) {
      if (options?.signDisplay || options?.notation === 'compact') {
        throw new RangeError('Hermes on iOS supports neither signDisplay nor compact notation');
      }
      super(locales, options);
    }
  };
}
