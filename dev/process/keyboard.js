import {getGeometry, getKeyboardHeight} from '../fakes/phone/geometry';

const TEXT_FIELD_SELECTOR = ':is(input, textarea):read-write';
const KEY_ROW_LENGTHS = [10, 9, 9, 5];

const listeners = {keyboardDidShow: new Set(), keyboardDidHide: new Set()};

/** The events of React Native's Keyboard, which react-native-web never emits. */
export const keyboardEvents = {
  addListener(eventName, listener) {
    listeners[eventName].add(listener);
    return {remove: () => listeners[eventName].delete(listener)};
  },
};

function emitKeyboardEvent(height) {
  const eventName = height > 0 ? 'keyboardDidShow' : 'keyboardDidHide';
  listeners[eventName].forEach(listener =>
    listener({endCoordinates: {height}}),
  );
}

function getFocusedField() {
  const element = document.activeElement;
  const isEditable =
    element.matches(TEXT_FIELD_SELECTOR) &&
    element.checkVisibility() &&
    !element.closest('[inert]');
  return isEditable ? element : null;
}

export const hideKeyboard = () => getFocusedField()?.blur();

function createKeyboardElement() {
  const element = document.createElement('div');
  element.className = 'keyboard';
  element.ariaHidden = 'true';
  element.title = 'Click to hide the keyboard';
  element.innerHTML = KEY_ROW_LENGTHS.map(
    keyCount => `<div>${'<span></span>'.repeat(keyCount)}</div>`,
  ).join('');
  element.addEventListener('click', hideKeyboard);
  return element;
}

// On Android, a touch outside a text field does not take the focus from it.
function preserveFieldFocus(event) {
  if (getFocusedField() && !event.target.matches(TEXT_FIELD_SELECTOR)) {
    event.preventDefault();
  }
}

/**
 * Draws a keyboard area while a text field has focus, and sets the CSS variable
 * --keyboard-height to its height above the home bar. Returns the function that
 * updates it after a change of phone.state.
 */
export function attachKeyboard(phone) {
  const {documentElement} = document;
  const element = createKeyboardElement();
  // A field that is removed or hidden fires no focusout, but its size changes.
  const fieldObserver = new ResizeObserver(() =>
    requestAnimationFrame(syncKeyboard),
  );
  let current = {field: null, cardWindow: null, height: 0};

  function observeField(field) {
    fieldObserver.disconnect();
    if (field) {
      fieldObserver.observe(field);
    }
  }

  function syncKeyboard() {
    const field = getFocusedField();
    const cardWindow = field?.closest('.card-window') ?? null;
    const height = field ? getKeyboardHeight(phone.state) : 0;
    const previous = current;
    current = {field, cardWindow, height};

    const {right, bottom, left} = getGeometry(phone.state).insets;
    element.hidden = field === null;
    element.style.padding = `0 ${right}px ${bottom}px ${left}px`;
    documentElement.style.setProperty('--keyboard-height', `${height}px`);
    if (field !== previous.field) {
      observeField(field);
    }

    // Each React root reports the keyboard of its own window on one shared
    // emitter, and the root of a removed card window reports nothing.
    const isSameWindow = cardWindow === previous.cardWindow;
    if (
      !isSameWindow &&
      previous.height > 0 &&
      (previous.cardWindow?.isConnected ?? true)
    ) {
      emitKeyboardEvent(0);
    }
    if (isSameWindow ? height !== previous.height : height > 0) {
      emitKeyboardEvent(height);
    }
  }

  documentElement.append(element);
  document.addEventListener('mousedown', preserveFieldFocus, true);
  document.addEventListener('focusin', () => queueMicrotask(syncKeyboard));
  // During focusout, activeElement is not yet the field that receives the focus.
  document.addEventListener('focusout', ({relatedTarget}) => {
    if (!relatedTarget) {
      queueMicrotask(syncKeyboard);
    }
  });
  return syncKeyboard;
}
