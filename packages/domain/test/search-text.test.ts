import { expect, test } from 'vitest';
import { normalizeSearchText } from '../src/search-text.ts';

test.each([
  ['İlkay  IŞIK ', 'ilkay isik'],
  ['Işık', 'isik'],
  ['Weiß', 'weiss'],
  ['Søren Łoś', 'soren los'],
  ['O’Brien', "o'brien"],
  ['Фёдор', 'федор'],
  ['أَحْمَـد', 'احمد'],
  ['ليلى فاطمة', 'ليلي فاطمه'],
  ['Ｋｉｍ ١٢۳', 'kim 123'],
  ['ﾔﾏﾀﾞ', 'ヤマダ'],
  ['김민서', '김민서'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
