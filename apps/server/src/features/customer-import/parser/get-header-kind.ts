import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import {
  HEADER_NAMES,
  MOBILE_HEADER_PATTERN,
  PHONE_ATTRIBUTE_PATTERN,
  PHONE_HEADER_PATTERN,
} from './header-names.ts';

export type HeaderKind = keyof typeof HEADER_NAMES | 'mobile' | 'phone';

const MAX_HEADER_LENGTH = 60;

const KINDS_BY_KEY = new Map(
  Object.entries(HEADER_NAMES).flatMap(([kind, namesByLanguage]) =>
    Object.values(namesByLanguage)
      .flatMap((names) => names.split(','))
      .map((name) => [getHeaderKey(name), kind as HeaderKind] as const),
  ),
);

export function getHeaderKind(header: string): HeaderKind | undefined {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  return KINDS_BY_KEY.get(getHeaderKey(header)) ?? getPhoneHeaderKind(header);
}

/** Keeps only the letters outside parentheses: `First_Name (required)` gives `firstname`. */
function getHeaderKey(header: string): string {
  return normalizeSearchText(header).replace(/\(.*\)|\P{L}/gu, '');
}

function getPhoneHeaderKind(header: string): HeaderKind | undefined {
  const text = normalizeSearchText(header).replaceAll('_', ' ');
  if (PHONE_ATTRIBUTE_PATTERN.test(text)) {
    return undefined;
  }
  if (MOBILE_HEADER_PATTERN.test(text)) {
    return 'mobile';
  }
  return PHONE_HEADER_PATTERN.test(text) ? 'phone' : undefined;
}
