import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Banner } from '../../ui/banner';
import { usePhotoQueue } from './photo-queue-context';
import { usePhotoStatusCount, type PhotoReference } from './photo-status';

export function UploadNotices({ photos }: { photos: PhotoReference[] }) {
  const { t } = useLingui();
  const { retryFailedUploads } = usePhotoQueue();
  const failedCount = usePhotoStatusCount(photos, 'failed');
  const missingCount = usePhotoStatusCount(photos, 'missing');
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          message={plural(failedCount, {
            1: 'Photo not uploaded',
            other: '# photos not uploaded',
          })}
          action={{ label: t`Retry`, onPress: retryFailedUploads }}
        />
      )}
      {missingCount > 0 && (
        <Banner
          tone="neutral"
          icon={CloudUpload}
          message={plural(missingCount, {
            one: '# photo has not arrived yet from the device that took it.',
            other: '# photos have not arrived yet from the device that took them.',
          })}
        />
      )}
    </>
  );
}
