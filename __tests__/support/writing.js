import { WRITING_SOURCES, writingKey } from '../../src/report/privateWriting';

/** Ticks every journal entry and note in these lists. */
export const everyKeyIn = (lists) =>
  Object.values(WRITING_SOURCES)
    .flat()
    .flatMap((source) => (lists[source] ?? []).map(({ id }) => writingKey(source, id)));
