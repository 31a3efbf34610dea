import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PickerSource } from '../../adapters/photo-picker';
import { useDependencies } from '../../app-dependencies';
import { ConfirmSheet } from '../../ui/confirm-sheet';

const EXPLANATIONS = {
  camera: {
    title: msg`Allow camera access`,
    message: msg`Photos record the condition of each item at drop-off. To take them, allow this app to use the camera in Settings.`,
  },
  gallery: {
    title: msg`Allow access to your photos`,
    message: msg`Photos record the condition of each item at drop-off. To choose them from your gallery, allow access in Settings.`,
  },
};

interface PhotoPermissionSheetProps {
  /** `null` hides the sheet. */
  deniedSource: PickerSource | null;
  onClose: () => void;
}

export function PhotoPermissionSheet({ deniedSource, onClose }: PhotoPermissionSheetProps) {
  const { t } = useLingui();
  const { urlOpener } = useDependencies();
  const { title, message } = EXPLANATIONS[deniedSource ?? 'camera'];

  function openSettings() {
    onClose();
    return urlOpener.openAppSettings();
  }

  return (
    <ConfirmSheet
      visible={deniedSource !== null}
      title={t(title)}
      message={t(message)}
      confirmLabel={t`Open Settings`}
      cancelLabel={t`Not now`}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
