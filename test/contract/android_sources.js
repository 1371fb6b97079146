import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MAIN_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main');
const REACT_METHOD_PATTERN =
  /@ReactMethod(\(.*\))?\s+([a-z ]*)fun (\w+)\(([^)]*)\)(?:: ([\w?<>, ]+?))?\s*([={])/g;

export const APP_PACKAGE = 'app.brim.shortcuts';

/** Returns the first group of each match of the global pattern in text. */
export function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export const readProjectFile = relativePath =>
  readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');

function readFiles(directory, extension) {
  const rootDirectory = path.join(MAIN_DIRECTORY, directory);
  return readdirSync(rootDirectory, {recursive: true})
    .filter(file => file.endsWith(extension))
    .map(file => ({
      directory: path.dirname(file),
      name: path.basename(file, extension),
      text: readFileSync(path.join(rootDirectory, file), 'utf8'),
    }));
}

function parseReactMethod(match) {
  const [, options, modifiers, name, parameters, returnType, bodyStart] = match;
  return {
    name,
    modifiers,
    parameterNames: listMatches(parameters, /(\w+): /g),
    parameterTypes: listMatches(parameters, /: ([\w?]+)/g),
    returnType,
    isSynchronous: /isBlockingSynchronousMethod = true/.test(options ?? ''),
    hasBlockBody: bodyStart === '{',
  };
}

function parseModule({name, text}) {
  const methods = [...text.matchAll(REACT_METHOD_PATTERN)].map(
    parseReactMethod,
  );
  if (methods.length !== text.split('@ReactMethod').length - 1) {
    throw new Error(`Cannot parse every @ReactMethod of ${name}`);
  }
  return {
    className: name,
    name: text.match(/const val NAME = "(\w+)"/)[1],
    methods,
  };
}

export const kotlinFiles = readFiles('java', '.kt');
export const resourceFiles = readFiles('res', '.xml');
export const manifestText = readFileSync(
  path.join(MAIN_DIRECTORY, 'AndroidManifest.xml'),
  'utf8',
);
export const kotlinModules = kotlinFiles
  .filter(file => file.text.includes('ReactContextBaseJavaModule('))
  .map(parseModule);

export function getKotlinText(fileName) {
  return kotlinFiles.find(file => file.name === fileName).text;
}

export function getResourceText(directory, fileName) {
  return resourceFiles.find(
    file => file.directory === directory && file.name === fileName,
  ).text;
}
