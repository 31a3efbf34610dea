import type { Messages } from '@lingui/core';
import type { Language } from '@shoe-repair/domain/language';
import { messages as ar } from '../locales/ar';
import { messages as de } from '../locales/de';
import { messages as en } from '../locales/en';
import { messages as es } from '../locales/es';
import { messages as fr } from '../locales/fr';
import { messages as ja } from '../locales/ja';
import { messages as ko } from '../locales/ko';
import { messages as ru } from '../locales/ru';
import { messages as tr } from '../locales/tr';
import { messages as zh } from '../locales/zh';

export const CATALOGS: Record<Language, Messages> = { ar, de, en, es, fr, ja, ko, ru, tr, zh };
