import {isActivityVisible} from '../phone/selectors';

/** Calls listener when selectValue(state) changes, or isForced returns true. */
export function addSelectorListener(runtime, selectValue, listener, isForced) {
  return runtime.addListener('stateChange', ({state, previousState}) => {
    const value = selectValue(state);
    const isChanged =
      JSON.stringify(value) !== JSON.stringify(selectValue(previousState));
    if (isChanged || isForced?.(state, previousState)) {
      listener(value);
    }
  });
}

/** Resolves once predicate(phone.state) is true. */
export function waitForState(phone, runtime, predicate) {
  return new Promise(resolve => {
    const resolveIfTrue = () => {
      if (predicate(phone.state)) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = runtime.addListener('stateChange', resolveIfTrue);
    resolveIfTrue();
  });
}

/** Opens a system dialog and resolves with the value of phone.answerDialog. */
export function promptDialog(phone, runtime, dialog) {
  return new Promise(resolve => {
    const unsubscribe = runtime.addListener('dialogAnswer', answer => {
      unsubscribe();
      resolve(answer);
    });
    phone.updateState({dialog});
  });
}

/** Android does not tell the caller that it blocked a background launch. */
export function launchPackage(phone, packageName, intent = null) {
  if (phone.state.blocksLaunches && !isActivityVisible(phone.state)) {
    return;
  }
  phone.logs.launches.push({packageName, intent});
  phone.openApp(packageName, intent);
}
