import { useIsRtl } from './use-interface-language';

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Returns the mark that keeps a line with Latin text right-to-left, or '' in an LTR layout. */
export function useDirectionMark(): string {
  return useIsRtl() ? RIGHT_TO_LEFT_MARK : '';
}
