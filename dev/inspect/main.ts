import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { OpenedFile } from '@/domain/files';
import { Exact } from '@/domain/numbers/exact';
import { errorText } from '@/i18n/errorText';
import { openDiskFile } from './diskFile';

type Inspector = (file: OpenedFile) => Promise<unknown>;

const replaceExactWithNumber = (_: string, value: unknown) =>
  value instanceof Exact ? value.toNumber() : value;

/** Passes each file to the code the app uses, and prints one line of JSON for it. */
async function main([kind = '', ...paths]: string[]) {
  const kinds = readdirSync(join(__dirname, 'kinds')).map(name => parse(name).name);
  if (!kinds.includes(kind) || paths.length === 0) {
    console.error(`Usage: npm run inspect -- ${kinds.join('|')} FILE...`);
    process.exit(2);
  }
  const { inspect }: { inspect: Inspector } = require(`./kinds/${kind}`);
  for (const path of paths) {
    const result = await openDiskFile(path)
      .then(inspect)
      .catch(error => ({ error: errorText(error, String(error)) }));
    console.log(JSON.stringify(result, replaceExactWithNumber));
  }
}

main(process.argv.slice(2));
