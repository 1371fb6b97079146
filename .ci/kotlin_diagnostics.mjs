const ERROR_PATTERN = /^(\S+\.kt):(\d+):(\d+): error: \[(\w+)\] (.*)$/gm;

// Libraries that are not on the class path, and classes that Gradle generates.
const MISSING_IMPORT_PATTERN =
  /^import (android|androidx|com\.android|com\.swmansion|app\.brim\.shortcuts\.(R|BuildConfig)|com\.facebook\.react\.(PackageList|ReactNativeApplicationEntryPoint))\b/;

// How kotlinc prints a missing type, or one that it inferred from a missing
// type. An operator on missing constants resolves to that of BigInteger.
const MISSING_TYPE_PATTERN =
  /\?\?\?|uninferred|'(Any|BigInteger|MatchGroup)\??'/;

// A missing class causes these too, and their messages do not show the cause.
const AMBIGUOUS_NAME_PATTERN =
  /^(ABSTRACT_MEMBER_NOT_IMPLEMENTED|CANNOT_INFER_\w+|INAPPLICABLE_CANDIDATE|MISSING_DEPENDENCY_\w+|NONE_APPLICABLE|NOTHING_TO_OVERRIDE|OVERLOAD_RESOLUTION_AMBIGUITY|UNRESOLVED_REFERENCE_WRONG_RECEIVER)$/;

// These are explained only if the message matches MISSING_TYPE_PATTERN.
const TYPE_NAME_PATTERN =
  /^(\w+_TYPE_MISMATCH|DELEGATE_SPECIAL_FUNCTION_\w+|EQUALITY_NOT_APPLICABLE|TYPE_CANT_BE_USED_FOR_CONST_VAL)$/;

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function parseErrors(log, sources) {
  return [...log.matchAll(ERROR_PATTERN)]
    .filter(([, file]) => sources.has(file))
    .map(([logLine, file, line, column, name, message]) => {
      const sourceLine = sources.get(file).split('\n')[line - 1];
      const linePrefix = sourceLine.slice(0, column - 1);
      return {logLine, name, message, sourceLine, linePrefix};
    });
}

/** Returns the classes of the app and of React Native that inherit no Android member. */
function listCompleteTypes(text) {
  const classNames = listMatches(text, /^[a-z ]*(?:class|interface) (\w+)/gm);
  const subclassNames = listMatches(
    text,
    /^[a-z ]*class (\w+)(?:(?!\n\n)[^{])*? :\s+[\w.<>]+\(/gm,
  );
  const reactNames = listMatches(
    text,
    /^import com\.facebook\.[a-z.]+(\w+)$/gm,
  );
  return [
    ...classNames.filter(name => !subclassNames.includes(name)),
    ...reactNames.filter(name => !/(Activity|Context|View)$/.test(name)),
  ];
}

/** Returns a function that tells whether an unresolved name can be Android's. */
function createReferenceFilter(text) {
  const completeTypes = listCompleteTypes(text);
  const topLevelNames = listMatches(
    text,
    /^(?:[a-z]+ )*(?:class|fun|interface|object|val) (?:<.*?> )?(\w+)\b(?!\.)/gm,
  );

  // receiver is a type, or a variable that is declared with such types only.
  function hasCompleteType(receiver) {
    const types = listMatches(
      text,
      new RegExp(`\\b${receiver}: (\\S\\w*)`, 'g'),
    );
    return (types.length > 0 ? types : [receiver]).every(type =>
      completeTypes.includes(type),
    );
  }

  return ({message, linePrefix}) => {
    const receiver = linePrefix.match(/(\w*)(?:\??\.|::)$/)?.[1];
    if (receiver === undefined) {
      return !topLevelNames.includes(message.match(/'(\w+)'/)?.[1]);
    }
    return receiver === '' || !hasCompleteType(receiver);
  };
}

/**
 * Returns the errors of a kotlinc log that missing Android classes cannot
 * explain. sources maps each file of the app, as the log names it, to its text.
 */
export function findUnexplainedErrors(log, sources) {
  const errors = parseErrors(log, sources);
  if (errors.length === 0) {
    throw new Error('log has no error in sources, so they were not compiled.');
  }
  const canBeAndroidName = createReferenceFilter(
    [...sources.values()].join('\n'),
  );

  function isExplained(error) {
    if (error.name === 'UNRESOLVED_IMPORT') {
      return MISSING_IMPORT_PATTERN.test(error.sourceLine);
    }
    if (error.name === 'UNRESOLVED_REFERENCE') {
      return canBeAndroidName(error);
    }
    return TYPE_NAME_PATTERN.test(error.name)
      ? MISSING_TYPE_PATTERN.test(error.message)
      : AMBIGUOUS_NAME_PATTERN.test(error.name);
  }

  return errors.filter(error => !isExplained(error));
}
