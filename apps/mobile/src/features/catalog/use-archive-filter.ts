import type { Service } from '@shoe-repair/contract/catalog';
import { useState } from 'react';

export type ArchiveFilter = ReturnType<typeof useArchiveFilter>;

/** Selects the active or the archived services, and returns to the active ones once none is archived. */
export function useArchiveFilter(services: Service[]) {
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archivedCount = services.filter((service) => service.archived).length;
  if (isArchiveSelected && archivedCount === 0) {
    setIsArchiveSelected(false);
  }
  return {
    visibleServices: services.filter((service) => service.archived === isArchiveSelected),
    activeCount: services.length - archivedCount,
    archivedCount,
    isArchiveSelected,
    setIsArchiveSelected,
  };
}
