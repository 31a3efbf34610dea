import { Children, type ReactNode } from 'react';

import { Card } from './card';
import { Divider } from './divider';

/** A card with a divider between its direct children. Use `CardList` for an unbounded row count. */
export function RowGroup({ inset, children }: { inset?: boolean; children: ReactNode }) {
  // `toArray` drops `null` and `false`, so a conditional row leaves no divider behind.
  const rows = Children.toArray(children);
  return (
    <Card padded={false} inset={inset}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider inset />}
          {row}
        </>
      ))}
    </Card>
  );
}
