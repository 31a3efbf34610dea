import { useLingui } from '@lingui/react/macro';
import { BusinessDetailsForm } from './business-details-form';
import { OwnerScreen } from './owner-screen';

export function BusinessDetailsScreen() {
  const { t } = useLingui();
  return (
    <OwnerScreen title={t`Business details`}>
      <BusinessDetailsForm />
    </OwnerScreen>
  );
}
