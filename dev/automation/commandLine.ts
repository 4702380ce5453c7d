import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildPreview } from './previewServer';

/**
 * Handles the arguments `[--skip-build] [name-prefix ...]`: builds the preview, and returns the
 * matching items of the arrays that the modules in directory export by default.
 */
export function prepareRun<T extends { name: string }>(directory: string): T[] {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { 'skip-build': { type: 'boolean' } },
  });
  const loadModule = createRequire(__filename) as (filePath: string) => { default: T[] };
  const items = readdirSync(directory)
    .flatMap((fileName) => loadModule(path.join(directory, fileName)).default)
    .filter(
      ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
    );

  if (items.length === 0)
    throw new Error(`No name in ${directory} starts with ${prefixes.join(' or ')}`);
  if (!values['skip-build']) buildPreview();
  return items;
}
