import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useDiscardDraft } from './draft-queries';

interface DiscardDraftSheetProps {
  draftId: string;
  onDismissed: (result: { isDiscarded: boolean }) => void;
}

/** Opens on mount. */
export function DiscardDraftSheet({ draftId, onDismissed }: DiscardDraftSheetProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const discardDraft = useDiscardDraft(draftId);
  const [isCancelled, setIsCancelled] = useState(false);
  return (
    <ConfirmSheet
      visible={!isCancelled && !discardDraft.isSuccess}
      title={t`Discard this draft?`}
      message={t`It is deleted for the whole team, with its photos.`}
      confirmLabel={t`Discard draft`}
      cancelLabel={t`Keep draft`}
      destructive
      pending={discardDraft.isPending}
      disabled={isOffline}
      onConfirm={() => discardDraft.mutate()}
      onClose={() => setIsCancelled(true)}
      onDismissed={() => onDismissed({ isDiscarded: discardDraft.isSuccess })}
    />
  );
}
