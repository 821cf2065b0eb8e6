import { unzipSync } from 'fflate';

import { createZipArchive } from '@/domain/export/zip-archive';
import { runToCompletion } from '@/domain/incremental';

test.each([0, 1, 16_384, 16_385, 200_000])('a file of %i bytes unpacks unchanged', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => (index * index) % 251);

  const archive = runToCompletion(createZipArchive([{ name: 'Gdańsk.rwl', bytes }]));

  expect(unzipSync(archive)).toEqual({ 'Gdańsk.rwl': bytes });
});
