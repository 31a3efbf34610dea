import { Redirect } from 'expo-router';
import { useIsPremium } from '../../session/membership-context';
import { StepReceiptForm } from './step-receipt-form';

export function NewDraftScreen() {
  return useIsPremium() ? <StepReceiptForm initialDraft={null} /> : <Redirect href="/paywall" />;
}
