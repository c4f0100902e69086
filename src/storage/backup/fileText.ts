import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { type BackupSource, type OnProgress, refuse, SIZE_LIMIT, SIZE_LIMIT_TEXT } from './format';
import { pacer } from './pacer';

function requireWithinLimit(bytes: number): void {
  if (bytes > SIZE_LIMIT)
    refuse(`This file is over ${SIZE_LIMIT_TEXT}, which is too large for a diary backup.`);
}

/** A file's text, piece by piece. A file that is too large is refused before any is read. */
export async function* fileText(
  source: BackupSource,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  requireWithinLimit(source.size);
  const pace = pacer(onProgress);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let bytesRead = 0;
  for await (const chunk of source.chunks()) {
    bytesRead += chunk.length;
    // Some Android apps hand over a file without its size.
    requireWithinLimit(bytesRead);
    decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
    yield decoder.decode(chunk, { stream: true });
    await pace(bytesRead / Math.max(bytesRead, source.size));
  }
  onProgress?.(1);
}
