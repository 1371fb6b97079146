// Usage: node check_kotlin_log.mjs KOTLINC_LOG SOURCE_DIRECTORY
// Fails if the log has an error in SOURCE_DIRECTORY that the missing Android SDK does not explain.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {findUnexplainedErrors} from './kotlin_diagnostics.mjs';

const [logFile, sourceDirectory] = process.argv.slice(2);
const sources = new Map(
  readdirSync(sourceDirectory, {recursive: true})
    .filter(file => file.endsWith('.kt'))
    .map(file => path.join(sourceDirectory, file))
    .map(file => [file, readFileSync(file, 'utf8')]),
);

const errors = findUnexplainedErrors(readFileSync(logFile, 'utf8'), sources);
errors.forEach(error => console.error(error.logLine));
console.log(
  `Kotlin front end: ${errors.length} unexplained errors in ${sources.size} files`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
