import { normalizeSearchText } from '@shoe-repair/domain/search-text';

const TOTAL_LABEL_PATTERN =
  /^((sub|grand )?totals?|sum|(genel )?toplam|summe|gesamt(summe)?|المجموع|الاجمالي|итого|всего|合計|합계|合计|总计) ?:?$/;
const SEPARATOR_LINE_PATTERN = /^[-=_~`]{3,}$/;

/** Whether the name cell belongs to a total or a separator line rather than to a person. */
export function isFooterLabel(name: string): boolean {
  return TOTAL_LABEL_PATTERN.test(normalizeSearchText(name)) || SEPARATOR_LINE_PATTERN.test(name);
}
