import { ApiError } from '@shoe-repair/contract/api-error';
import { MAX_PHOTO_PIXELS } from '@shoe-repair/domain/limits';
import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_MAX_EDGE_PIXELS,
} from '@shoe-repair/domain/photo-format';
import sharp from 'sharp';
import { runImageTask } from '../../run-image-task.ts';

const THUMBNAIL_MAX_EDGE_PIXELS = 480;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// No upload is decoded twice, so libvips's operation cache would only hold memory.
sharp.cache(false);

export interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** Re-encodes an upload as upright JPEGs. sharp omits all metadata, the location included. */
export async function encodePhoto(content: Uint8Array): Promise<EncodedPhoto> {
  try {
    await assertAcceptedImage(content);
    return await runImageTask(async () => {
      const { data: full, info } = await resizeToJpeg(content, PHOTO_MAX_EDGE_PIXELS);
      const { data: thumbnail } = await resizeToJpeg(full, THUMBNAIL_MAX_EDGE_PIXELS);
      return { full, thumbnail, width: info.width, height: info.height };
    });
  } catch (cause) {
    if (cause instanceof ApiError) {
      throw cause;
    }
    throw new ApiError('invalidPhoto', 'content is truncated or is not a JPEG, PNG or WebP image', {
      cause,
    });
  }
}

/** Reads the header only, so an oversized image is rejected without being decoded. */
async function assertAcceptedImage(content: Uint8Array): Promise<void> {
  const { format, width, height } = await sharp(content, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('invalidPhoto', `content has format ${format}, expected JPEG, PNG or WebP`);
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'payloadTooLarge',
      `photo of ${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`,
    );
  }
}

function resizeToJpeg(content: Uint8Array, maxEdgePixels: number) {
  return sharp(content, { autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_JPEG_QUALITY_PERCENT })
    .toBuffer({ resolveWithObject: true });
}
