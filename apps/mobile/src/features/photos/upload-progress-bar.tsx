import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar } from '../../ui/progress-bar';
import { Surface } from '../../ui/surface';
import { RADIUS, SPACING } from '../../ui/tokens';
import { usePhotoQueue } from './photo-queue-context';
import { findPendingPhoto } from './photo-status';

export function UploadProgressBar({ photoId }: { photoId: string }) {
  const { t } = useLingui();
  const progress = useStore(
    usePhotoQueue().store,
    (state) => findPendingPhoto(state, photoId)?.progress ?? 0,
  );
  return (
    <Surface style={styles.overlay}>
      <ProgressBar progress={progress} label={t`Uploading photo`} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    bottom: SPACING.sm,
    padding: 2,
    borderRadius: RADIUS.full,
  },
});
