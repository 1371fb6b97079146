import {AppRegistry} from 'react-native';
import {getGeometry} from '../fakes/phone/geometry';
import {isActivityVisible} from '../fakes/phone/selectors';
import {suppressClicksAfterDrags} from './drag_clicks';
import {attachKeyboard, hideKeyboard} from './keyboard';

/** Runs a fresh root of componentName for each window id other than null. */
function createSurface({componentName, className, parentElement}) {
  let current = null;
  return function syncSurface(windowId) {
    if (current && current.windowId !== windowId) {
      current.application.unmount();
      current.element.remove();
      current = null;
    }
    if (!current && windowId !== null) {
      const element = document.createElement('div');
      element.className = className;
      parentElement.append(element);
      const application = AppRegistry.runApplication(componentName, {
        rootTag: element,
      });
      current = {windowId, element, application};
    }
    return current?.element;
  };
}

/** Keeps the Activity, the card window and the keyboard in step with phone.state. */
export function attachWindows(phone) {
  // Modals render into the body, so the body is the Activity and the card
  // window is its sibling.
  const {body, documentElement} = document;
  const syncActivity = createSurface({
    componentName: 'Brim',
    className: 'activity-window',
    parentElement: body,
  });
  const syncCard = createSurface({
    componentName: 'BrimCard',
    className: 'card-window',
    parentElement: documentElement,
  });
  const syncKeyboard = attachKeyboard(phone);
  let neededKeyboard = false;

  function syncWindows() {
    const {state} = phone;
    const isVisible = isActivityVisible(state);
    syncActivity(state.hasActivity ? 'main' : null);
    body.style.visibility = isVisible ? 'visible' : 'hidden';
    body.inert = !isVisible || state.card !== null;

    const cardElement = syncCard(state.card?.id ?? null);
    if (cardElement) {
      const {top, right, bottom, left} = getGeometry(state).insets;
      cardElement.style.padding = `${top}px ${right}px calc(${bottom}px + var(--keyboard-height)) ${left}px`;
    }

    const needsKeyboard = state.card?.needsKeyboard ?? false;
    if (neededKeyboard && !needsKeyboard) {
      hideKeyboard();
    }
    neededKeyboard = needsKeyboard;
    syncKeyboard();
  }

  // React cannot unmount a root during a commit, in which an effect can call a
  // service that changes the phone's state.
  phone.runtime.addListener('stateChange', () => queueMicrotask(syncWindows));
  syncWindows();
  suppressClicksAfterDrags();
  documentElement.dataset.processId = phone.state.processId;
}
