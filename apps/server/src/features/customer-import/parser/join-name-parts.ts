/** Chinese, Japanese and Korean names put the family name first, without a space. */
export function isCjkName(text: string): boolean {
  return /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Hangul}]+$/u.test(text);
}

export function joinNameParts(parts: string[]): string {
  return parts.join(parts.every(isCjkName) ? '' : ' ');
}
