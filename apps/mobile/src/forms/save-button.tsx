import type { ComponentProps } from 'react';
import { useIsOffline } from '../api/use-is-offline';
import { Button } from '../ui/button';

/** A button that writes to the server, and is therefore disabled while offline. */
export function SaveButton({ disabled = false, ...buttonProps }: ComponentProps<typeof Button>) {
  const isOffline = useIsOffline();
  return <Button {...buttonProps} disabled={disabled || isOffline} />;
}
