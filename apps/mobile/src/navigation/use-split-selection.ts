import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useWindowSizeClass } from '../ui/use-window-size-class';

/**
 * The selection of a `SplitLayout`. `openRow` selects the row on a tablet, and navigates to
 * `basePath/ID` on a phone. The first `firstRowId` that a tablet receives is selected initially.
 */
export function useSplitSelection(basePath: string, firstRowId: string | undefined) {
  const router = useRouter();
  const isSplit = useWindowSizeClass() === 'tablet';
  const [detailId, setDetailId] = useState<string>();
  if (isSplit && detailId === undefined && firstRowId !== undefined) {
    setDetailId(firstRowId);
  }

  const openRow = useCallback(
    (rowId: string) => {
      Keyboard.dismiss();
      if (isSplit) {
        setDetailId(rowId);
      } else {
        router.navigate(`${basePath}/${rowId}`);
      }
    },
    [basePath, isSplit, router],
  );

  return { detailId, selectedRowId: isSplit ? detailId : undefined, openRow };
}
