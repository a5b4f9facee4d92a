// npx tsx scripts/build-guide-words.ts WORD_LIST...
// Lists the English words that resemble a guide keyword, so that none is corrected into one.
// Run it after a change to the guide's vocabulary. A word list has one word on each line.
import { readFileSync, writeFileSync } from 'node:fs';

import { uniq } from 'es-toolkit';

import { findSimilarKeyword } from '@/domain/guide/typos';
import { splitWords, toSingular } from '@/domain/guide/words';

const OUTPUT_PATH = 'domain/guide/ordinary-words.json';

const wordListPaths = process.argv.slice(2);
if (wordListPaths.length === 0) {
  throw new Error('Pass at least one word list, such as /usr/share/dict/american-english');
}

const stems = wordListPaths.flatMap(path => splitWords(readFileSync(path, 'utf8'))).map(toSingular);
const words = uniq(stems).filter(findSimilarKeyword).sort();
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ words: words.join(' ') }, null, 2)}\n`);
console.log(`Wrote ${words.length} words to ${OUTPUT_PATH}`);
