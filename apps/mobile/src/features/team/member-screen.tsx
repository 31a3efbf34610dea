import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { EmptyState } from '../../ui/empty-state';
import { OwnerScreen } from '../businesses/owner-screen';
import { EmployeeDetails } from './employee-details';
import { TeamQueryView } from './team-query-view';

export function MemberScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <OwnerScreen title={t`Employee`}>
      <TeamQueryView>
        {({ members }) => {
          const employee = members.find(({ id, role }) => id === memberId && role === 'employee');
          return employee ? (
            <EmployeeDetails employee={employee} />
          ) : (
            <EmptyState
              icon={UserRoundMinus}
              title={t`No longer on the team`}
              message={t`They can join again with a new invite.`}
              action={{ label: t`See the team`, onPress: () => router.dismissTo('/team') }}
            />
          );
        }}
      </TeamQueryView>
    </OwnerScreen>
  );
}
