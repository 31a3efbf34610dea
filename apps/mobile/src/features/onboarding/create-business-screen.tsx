import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { QueryView } from '../../api/query-view';
import { FormSkeleton } from '../../ui/form-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { CreateBusinessForm } from './create-business-form';
import { useRegionsQuery } from './onboarding-queries';

export function CreateBusinessScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const regionsQuery = useRegionsQuery();

  return (
    <Screen>
      <ScreenHeader title={t`Create a business`} onBack={() => router.back()} />
      <QueryView query={regionsQuery} skeleton={<FormSkeleton />}>
        {(regions) => <CreateBusinessForm regions={regions} />}
      </QueryView>
    </Screen>
  );
}
