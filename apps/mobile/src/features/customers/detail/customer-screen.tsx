import { useLocalSearchParams, useRouter } from 'expo-router';
import { CustomersGuard } from '../customers-guard';
import { CustomerDetail } from './customer-detail';

export function CustomerScreen() {
  const router = useRouter();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const goBack = () => router.back();
  return (
    <CustomersGuard onBack={goBack}>
      <CustomerDetail key={customerId} customerId={customerId} onBack={goBack} />
    </CustomersGuard>
  );
}
