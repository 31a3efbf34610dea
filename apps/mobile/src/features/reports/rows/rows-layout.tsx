import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { SplitLayout } from '../../../ui/split-layout';

interface RowsLayoutProps {
  title: string;
  /** The selected row's pane on a tablet. */
  detail: ReactNode;
  children: ReactNode;
}

export function RowsLayout({ title, detail, children }: RowsLayoutProps) {
  const router = useRouter();
  return (
    <SplitLayout detail={detail}>
      <Screen>
        <ScreenHeader title={title} onBack={() => router.back()} />
        {children}
      </Screen>
    </SplitLayout>
  );
}
