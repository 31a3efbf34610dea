import type { ReactNode } from 'react';

import { LargeTitleHeader } from './large-title-header';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { ScreenScrollView } from './screen-scroll-view';

interface StateScreenProps {
  title: string;
  /** Omitted on a tab, which gets a large title instead of a back button. */
  onBack?: () => void;
  children: ReactNode;
}

/** A screen whose only content is an `EmptyState`. */
export function StateScreen({ title, onBack, children }: StateScreenProps) {
  return (
    <Screen>
      {onBack && <ScreenHeader title={title} onBack={onBack} />}
      <ScreenScrollView>
        {!onBack && <LargeTitleHeader title={title} />}
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
