/** Creates the event channel between the phone and one JavaScript runtime. */
export function createRuntime() {
  let subscriptions = [];
  const eventQueue = [];
  let isStopped = false;
  let isInServiceCall = false;

  function flushEvents() {
    while (eventQueue.length > 0) {
      const {eventName, payload} = eventQueue.shift();
      subscriptions
        .filter(subscription => subscription.eventName === eventName)
        .forEach(subscription => subscription.listener(payload));
    }
  }

  function callMethod(method, args) {
    if (isStopped) {
      // Code of a dead process has no effect and never resumes.
      return new Promise(() => {});
    }
    isInServiceCall = true;
    try {
      return method(...args);
    } finally {
      isInServiceCall = false;
    }
  }

  return {
    addListener(eventName, listener) {
      const subscription = {eventName, listener};
      subscriptions = [...subscriptions, subscription];
      return () => {
        subscriptions = subscriptions.filter(entry => entry !== subscription);
      };
    },

    hasListener: eventName =>
      subscriptions.some(subscription => subscription.eventName === eventName),

    // As on Android, an event caused by a service call arrives after that call
    // returns. An event caused by a control of the phone arrives at once.
    emitEvent(eventName, payload) {
      eventQueue.push({eventName, payload});
      if (isInServiceCall) {
        Promise.resolve().then(flushEvents);
      } else {
        flushEvents();
      }
    },

    bindService: service =>
      Object.fromEntries(
        Object.entries(service).map(([name, method]) => [
          name,
          (...args) => callMethod(method, args),
        ]),
      ),

    stopRuntime() {
      isStopped = true;
      subscriptions = [];
    },
  };
}
