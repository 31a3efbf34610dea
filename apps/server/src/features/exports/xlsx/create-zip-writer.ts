import zlib from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

const DEFLATE_METHOD = 8;
/** A sync flush ends on a byte boundary, so separately compressed chunks form one stream. */
const CHUNK_OPTIONS = { level: 3, finishFlush: zlib.constants.Z_SYNC_FLUSH };

/** fflate writes the archive structure. Node's zlib compresses, because it is faster. */
export function createZipWriter() {
  const archiveChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    archiveChunks.push(chunk);
  });

  async function addFile(
    filename: string,
    textChunks: AsyncIterable<string> | string[],
  ): Promise<void> {
    const file: ZipInputFile = { filename, compression: DEFLATE_METHOD, size: 0, crc: 0 };
    zip.add(file);
    for await (const text of textChunks) {
      const bytes = Buffer.from(text);
      file.size += bytes.length;
      file.crc = zlib.crc32(bytes, file.crc);
      file.ondata?.(null, zlib.deflateRawSync(bytes, CHUNK_OPTIONS), false);
    }
    file.ondata?.(null, zlib.deflateRawSync(''), true);
  }

  function finishArchive(): Uint8Array {
    zip.end();
    return Buffer.concat(archiveChunks);
  }

  return { addFile, finishArchive };
}
