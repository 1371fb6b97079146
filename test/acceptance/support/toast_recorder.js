/**
 * Runs in every frame, and appends the message of each visible toast to
 * window.top.shownToasts. Polling could miss a toast, which lasts 2 seconds.
 */
export function recordToasts() {
  window.top.shownToasts ??= [];
  const recordedMessages = new WeakMap();
  const selector = '[data-testid="toast"], [role="alert"]';

  new MutationObserver(() => {
    for (const toast of document.querySelectorAll(selector)) {
      const [message] = toast.innerText.split('\n');
      if (message !== '' && message !== recordedMessages.get(toast)) {
        recordedMessages.set(toast, message);
        window.top.shownToasts.push(message);
      }
    }
  }).observe(document, {subtree: true, childList: true, characterData: true});
}
