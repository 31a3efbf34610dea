import type { Language } from '@shoe-repair/domain/language';
import { createI18n } from '../../i18n.ts';

export const BUILT_IN_SERVICE_KEYS = [
  'steamCleaning',
  'dyeing',
  'stitching',
  'halfSole',
  'soleReplacement',
  'heelReplacement',
] as const;
export type BuiltInServiceKey = (typeof BUILT_IN_SERVICE_KEYS)[number];

const NAME_MESSAGES: Record<BuiltInServiceKey, { id: string; comment?: string }> = {
  steamCleaning: /* i18n */ { id: 'Steam cleaning' },
  dyeing: /* i18n */ { id: 'Dyeing', comment: 'Recolouring leather shoes' },
  stitching: /* i18n */ { id: 'Stitching', comment: 'Repairing seams' },
  halfSole: /* i18n */ { id: 'Half-sole' },
  soleReplacement: /* i18n */ { id: 'Sole replacement' },
  heelReplacement: /* i18n */ { id: 'Heel replacement' },
};

export function getBuiltInServiceName(key: BuiltInServiceKey, language: Language): string {
  return createI18n(language)._(NAME_MESSAGES[key]);
}
