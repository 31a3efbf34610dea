import { getPhotoEndpoint, type PhotoSize } from '@shoe-repair/contract/photos';
import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useApi } from '../../api/use-api';
import { usePhotoQueue } from './photo-queue-context';
import { findPendingPhoto, type PhotoReference } from './photo-status';

export type ImageLoadStatus = 'loading' | 'loaded' | 'failed';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'onError'> {
  photo: PhotoReference;
  size: PhotoSize;
}

/** Fills its parent with the local file if there is one, and otherwise with the server's copy. */
export function PhotoImage({ photo, size, ...imageProps }: PhotoImageProps) {
  const { id: photoId, receiptId } = photo;
  const { buildRequest } = useApi();
  const localUri = useStore(
    usePhotoQueue().store,
    (state) => findPendingPhoto(state, photoId)?.uri,
  );
  const source = useMemo(() => {
    if (localUri) {
      return { uri: localUri };
    }
    const { url, headers } = buildRequest(getPhotoEndpoint, { receiptId, photoId, size });
    return { uri: url, headers };
  }, [buildRequest, localUri, photoId, receiptId, size]);

  return (
    <Image
      {...imageProps}
      testID={`photo-${size}`}
      accessibilityLabel=""
      source={source}
      recyclingKey={photoId}
      cachePolicy={localUri ? 'memory' : 'memory-disk'}
      allowDownscaling={size === 'thumbnail'}
      style={StyleSheet.absoluteFill}
    />
  );
}
