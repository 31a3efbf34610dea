import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOffline } from '../../api/use-is-offline';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { PhotoImage, type ImageLoadStatus } from './photo-image';
import { usePhotoStatus, type PhotoReference } from './photo-status';
import { UploadProgressBar } from './upload-progress-bar';

interface PhotoPreviewProps {
  photo: PhotoReference;
  style?: StyleProp<ViewStyle>;
}

/** A square thumbnail with the photo's upload status drawn over it. */
export function PhotoPreview({ photo, style }: PhotoPreviewProps) {
  const styles = useStyles();
  const status = usePhotoStatus(photo);
  const isOffline = useIsOffline();
  const [loadStatus, setLoadStatus] = useState<ImageLoadStatus>('loading');
  // An image that failed to load is unmounted while offline, so it loads again on reconnection.
  const hasImage = status !== 'missing' && !(loadStatus === 'failed' && isOffline);

  return (
    <View style={[styles.frame, style]}>
      {status === 'missing' && <Icon icon={CloudUpload} color="textMuted" />}
      {status !== 'missing' && loadStatus !== 'loaded' && (
        <Icon icon={ImageIcon} color="textMuted" />
      )}
      {hasImage && (
        <PhotoImage
          photo={photo}
          size="thumbnail"
          onLoad={() => setLoadStatus('loaded')}
          onError={() => setLoadStatus('failed')}
        />
      )}
      {status === 'uploading' && !isOffline && <UploadProgressBar photoId={photo.id} />}
      {status === 'uploading' && isOffline && (
        <View style={[styles.badge, styles.pausedBadge]}>
          <Icon icon={CloudOff} size={14} color="warning" />
        </View>
      )}
      {status === 'failed' && (
        <View style={[styles.badge, styles.failedBadge]}>
          <Icon icon={CloudAlert} size={16} color="surface" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.photo,
    backgroundColor: colors.fill,
  },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.xs,
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  pausedBadge: { backgroundColor: colors.warningSubtle },
  failedBadge: { backgroundColor: colors.danger },
}));
