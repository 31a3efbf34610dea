import { useLingui } from '@lingui/react';
import {
  DEFAULT_LANGUAGE,
  getTextDirection,
  isLanguage,
  type Language,
} from '@shoe-repair/domain/language';

export function useInterfaceLanguage(): Language {
  const { i18n } = useLingui();
  return isLanguage(i18n.locale) ? i18n.locale : DEFAULT_LANGUAGE;
}

export function useIsRtl(): boolean {
  return getTextDirection(useInterfaceLanguage()) === 'rtl';
}
