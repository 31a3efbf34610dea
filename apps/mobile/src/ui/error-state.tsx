import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** The button is pending until a returned promise settles. */
  onRetry: () => unknown;
}

export function ErrorState({ title, message, icon = CloudAlert, onRetry }: ErrorStateProps) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={icon}
      tone="danger"
      title={title ?? t`This could not be loaded`}
      message={message}
      action={{ label: t`Retry`, icon: RotateCw, onPress: onRetry }}
    />
  );
}
