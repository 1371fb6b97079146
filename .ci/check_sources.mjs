// Usage: node check_sources.mjs SOURCE_MAP, from the project root.
// Fails if the source map lists a project file that does not belong in the app.
import {readFileSync} from 'node:fs';
import path from 'node:path';

const ENTRY_FILE = 'index.js';
const EXCLUDED_DIRECTORIES = ['dev', 'test', 'bench', 'server'];

const sourceMap = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const sourceFiles = sourceMap.sources.map(source => path.relative('.', source));
const excludedFiles = sourceFiles.filter(file =>
  EXCLUDED_DIRECTORIES.includes(file.split(path.sep)[0]),
);

if (!sourceFiles.includes(ENTRY_FILE)) {
  console.error(
    `The source map does not list ${ENTRY_FILE} in this directory.`,
  );
  process.exit(1);
}
if (excludedFiles.length > 0) {
  console.error(`The release bundle contains ${excludedFiles.join(', ')}.`);
  process.exit(1);
}
