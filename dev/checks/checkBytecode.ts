import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 6_200_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test)\/|^\/src\/.*\.test\./;

function exportApp(flags: string[]): void {
  execFileSync('npx', ['expo', 'export', ...flags, '--output-dir', OUTPUT_DIRECTORY], {
    encoding: 'utf8',
  });
}

function findBundleFile(platform: string, extension: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert.ok(fileName, `${directory} has no ${extension} file`);
  return path.join(directory, fileName);
}

function checkSources(platform: string): void {
  const sourceMapText = readFileSync(findBundleFile(platform, '.map'), 'utf8');
  const { sources } = JSON.parse(sourceMapText) as { sources: string[] };
  assert.ok(sources.includes('/src/App.tsx'), 'Source map paths are not relative to the project');
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: none of ${sources.length} modules is from dev/ or test/`);
}

function checkSize(platform: string): void {
  const { size } = statSync(findBundleFile(platform, '.hbc'));
  const summary = `${platform}: bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`;
  assert.ok(size <= MAX_BYTECODE_BYTES, summary);
  console.log(summary);
}

exportApp(['--source-maps']);
PLATFORMS.forEach(checkSources);

// A source map moves debug data out of the bytecode, so the size is measured without one.
exportApp([]);
PLATFORMS.forEach(checkSize);
