const MAX_CLICK_DISTANCE = 10;

/** Android cancels a press when a drag begins, but a browser still clicks. */
export function suppressClicksAfterDrags() {
  let downEvent = null;

  function suppressClick(event) {
    // detail is 0 for a click from the keyboard.
    if (event.detail === 0 || downEvent === null) {
      return;
    }
    const distance = Math.hypot(
      event.clientX - downEvent.clientX,
      event.clientY - downEvent.clientY,
    );
    if (distance > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', event => (downEvent = event), true);
  window.addEventListener('click', suppressClick, true);
}
