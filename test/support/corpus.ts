import { existsSync } from 'node:fs';

/** Returns the directory of the public test data. Throws, so a corpus test never passes without it. */
export function getCorpusDirectory(): string {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory || !existsSync(corpusDirectory)) {
    throw new Error(`CORPUS_DIRECTORY must name an existing directory, got ${corpusDirectory}`);
  }
  return corpusDirectory;
}
