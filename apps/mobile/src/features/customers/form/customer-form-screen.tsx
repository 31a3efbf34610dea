import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../session/membership-context';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { MissingPermissionState } from '../../team/missing-permission-state';
import { CustomersGuard } from '../customers-guard';

/** A stack screen that mounts `children` only for a member who may save customers. */
export function CustomerFormScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useLingui();
  const router = useRouter();
  const canManageCustomers = useHasPermission('manageCustomers');
  const goBack = () => router.back();
  return (
    <CustomersGuard onBack={goBack}>
      <Screen>
        <ScreenHeader title={title} onBack={goBack} />
        {canManageCustomers ? (
          children
        ) : (
          <MissingPermissionState
            permission="manageCustomers"
            title={t`You cannot add or edit customers`}
          />
        )}
      </Screen>
    </CustomersGuard>
  );
}
