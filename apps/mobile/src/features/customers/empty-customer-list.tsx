import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import type { Button } from '../../ui/button';
import { CenteredEmptyState } from '../../ui/centered-empty-state';
import { EmptyState } from '../../ui/empty-state';
import { Illustration } from '../../ui/illustration';

interface EmptyCustomerListProps {
  searchQuery: string;
  addAction: ComponentProps<typeof Button>;
}

export function EmptyCustomerList({ searchQuery, addAction }: EmptyCustomerListProps) {
  const { t } = useLingui();
  if (searchQuery !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t`No customers match “${searchQuery}”`}
        message={t`Try part of the name or the last digits of the phone.`}
      />
    );
  }
  return (
    <CenteredEmptyState
      illustration={<Illustration pictures={['runningShoe', 'highHeeledShoe', 'mansShoe']} />}
      title={t`No customers yet`}
      message={t`Everyone you write a receipt for appears here, with what they owe.`}
      action={addAction}
    />
  );
}
