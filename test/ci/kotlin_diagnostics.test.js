import {findUnexplainedErrors} from '../../.ci/kotlin_diagnostics.mjs';

const DECLARATIONS = `import com.facebook.react.ReactHost

class IdleTimer(val host: ReactHost)

class ZoneView(context: Context) : View(context)

class ZoneWindow(val timer: IdleTimer, val view: ZoneView)

fun runGuarded(operation: String) = Unit
`;

/** Returns the unexplained errors of a log that has one, at the ^ in markedLine. */
function checkError(name, markedLine, message = 'Unresolved reference.') {
  const column = markedLine.indexOf('^') + 1;
  return findUnexplainedErrors(
    `Sample.kt:1:${column}: error: [${name}] ${message}`,
    new Map([
      ['Sample.kt', markedLine.replace('^', '')],
      ['Declarations.kt', DECLARATIONS],
    ]),
  );
}

it.each([
  ['INVISIBLE_REFERENCE', 'timer.^timeoutTask'],
  ['UNSAFE_CALL', 'host.currentReactContext^.destroy()'],
  ['NAMED_PARAMETER_NOT_FOUND', 'IdleTimer(^missing = host)'],
  ['TOO_MANY_ARGUMENTS', 'host.start(^1)'],
  ['UNRESOLVED_IMPORT', 'import app.brim.shortcuts.^Renamed'],
  ['UNRESOLVED_IMPORT', 'import com.facebook.react.^Missing'],
  ['UNRESOLVED_REFERENCE', 'host.^missing()'],
  ['UNRESOLVED_REFERENCE', 'window.timer?.^missing()'],
  ['UNRESOLVED_REFERENCE', 'IdleTimer.^MISSING'],
  ['UNRESOLVED_REFERENCE', '^runGuarded("a")', "reference 'runGuarded'."],
  ['ARGUMENT_TYPE_MISMATCH', 'runGuarded(^1)', "actual type is 'Int'"],
])('reports %s in `%s`', (...error) => {
  expect(checkError(...error)).toHaveLength(1);
});

it.each([
  ['UNRESOLVED_IMPORT', 'import ^android.view.View'],
  ['UNRESOLVED_IMPORT', 'import app.brim.shortcuts.^R'],
  ['UNRESOLVED_REFERENCE', 'view.^invalidate()'],
  ['UNRESOLVED_REFERENCE', 'context.^packageName'],
  ['UNRESOLVED_REFERENCE', '^setTitle("a")', "reference 'setTitle'."],
  ['ARGUMENT_TYPE_MISMATCH', 'ZoneView(^this)', "but '??? (Context)' was"],
])('accepts %s in `%s`', (...error) => {
  expect(checkError(...error)).toEqual([]);
});

it('throws if the log shows that the app was not compiled', () => {
  expect(() => findUnexplainedErrors('OutOfMemoryError', new Map())).toThrow(
    'not compiled',
  );
});
