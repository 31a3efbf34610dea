import type { ReactNode } from 'react';
import { QueryView } from '../../api/query-view';
import { ListSkeleton } from '../../ui/list-skeleton';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { useTeamQuery, type Team } from './team-queries';

interface TeamQueryViewProps {
  children: (team: Team) => ReactNode;
}

export function TeamQueryView({ children }: TeamQueryViewProps) {
  const teamQuery = useTeamQuery();
  const skeleton = (
    <ScreenScrollView>
      <ListSkeleton rowCount={3} leading="avatar" />
    </ScreenScrollView>
  );
  return (
    <QueryView query={teamQuery} skeleton={skeleton}>
      {children}
    </QueryView>
  );
}
