import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { PageRoute } from '../http/page-route.ts';

const require = createRequire(import.meta.url);

const FONT_PATH_BY_FILE_NAME = new Map([
  ['inter-400.ttf', require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')],
  ['inter-600.ttf', require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')],
]);

export const fontRoute: PageRoute = {
  method: 'GET',
  path: '/fonts/:fileName',
  handleRequest(_context, request, reply) {
    const fontPath = FONT_PATH_BY_FILE_NAME.get(request.params.fileName ?? '');
    if (!fontPath) {
      throw new ApiError('notFound', 'no font has this fileName');
    }
    return reply
      .type('font/ttf')
      .header('Cache-Control', 'public, max-age=31536000, immutable')
      .send(createReadStream(fontPath));
  },
};
