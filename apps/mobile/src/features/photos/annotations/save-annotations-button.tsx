import { useLingui } from '@lingui/react/macro';
import { MAX_ANNOTATIONS_PER_PHOTO } from '@shoe-repair/domain/limits';
import { useIsOffline } from '../../../api/use-is-offline';
import { SaveButton } from '../../../forms/save-button';
import { Banner } from '../../../ui/banner';

interface SaveAnnotationsButtonProps {
  annotationCount: number;
  isMerged?: boolean;
  pending: boolean;
  onPress: () => void;
}

/** States why saving is disabled, because the viewer covers the app's offline banner. */
export function SaveAnnotationsButton({
  annotationCount,
  isMerged,
  ...buttonProps
}: SaveAnnotationsButtonProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  // The editor enforces the limit, but a merge with another device's annotations can exceed it.
  const isOverLimit = annotationCount > MAX_ANNOTATIONS_PER_PHOTO;
  return (
    <>
      {isMerged && (
        <Banner
          tone="warning"
          message={t`The saved marks changed in the meantime. Check them and save again.`}
        />
      )}
      {isOffline && (
        <Banner
          tone="warning"
          message={t`You are offline. Marks can be saved when the connection is back.`}
        />
      )}
      {isOverLimit && (
        <Banner tone="danger" message={t`A photo has too many marks. Remove some.`} />
      )}
      <SaveButton {...buttonProps} label={t`Save marks`} disabled={isOverLimit} />
    </>
  );
}
