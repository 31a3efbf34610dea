import type { Customer } from '@shoe-repair/contract/customer-directory';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PagedList } from '../../api/paged-list';
import { ListSkeleton } from '../../ui/list-skeleton';
import { CustomerRow } from './customer-row';

interface CustomerListProps {
  query: UseInfiniteQueryResult<Customer[]>;
  header: ReactNode;
  empty: ReactNode;
  selectedCustomerId: string | undefined;
  /** A stable function keeps the rows from re-rendering with the list. */
  onOpenCustomer: (customerId: string) => void;
  onRefresh: () => Promise<unknown>;
  hasFloatingAction?: boolean;
}

export function CustomerList({
  selectedCustomerId,
  onOpenCustomer,
  ...listProps
}: CustomerListProps) {
  return (
    <PagedList
      {...listProps}
      skeleton={<ListSkeleton leading="avatar" rowCount={7} />}
      renderItem={(customer) => (
        <CustomerRow
          customer={customer}
          selected={customer.id === selectedCustomerId}
          onOpen={onOpenCustomer}
        />
      )}
    />
  );
}
