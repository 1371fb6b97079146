import {useEffect, useRef, useState} from 'react';
import {getGeometry} from '../../fakes/phone/geometry';
import {usePhone} from '../phone_context';
import {createGestureRecognizer} from './gesture_recognizer';

/**
 * Returns {zoneHandlers, capsuleHandlers}: the pointer props of the two windows,
 * which share one recognizer where they overlap.
 */
export function useZoneTouches() {
  const phone = usePhone();
  const getDisplayWidth = () => getGeometry(phone.state).width;
  const isTouchInZoneRef = useRef(false);
  const [recognizer] = useState(() =>
    createGestureRecognizer({
      isEnabled: gesture =>
        phone.windows.zone?.enabledGestures.includes(gesture),
      getDisplayWidth,
      onGesture: phone.performGesture,
      onCapsuleTap: phone.pressCapsule,
    }),
  );
  const hasZone = phone.windows.zone !== null;
  useEffect(() => recognizer.resetState, [recognizer, hasZone]);

  // A finger cannot leave the display as a mouse can, and the page scales it.
  function getPoint({currentTarget, clientX, clientY}) {
    const screen = currentTarget.closest('.screen').getBoundingClientRect();
    const scale = screen.width / getDisplayWidth();
    const x = Math.min(Math.max(clientX - screen.x, 0), screen.width);
    return {x: x / scale, y: (clientY - screen.y) / scale};
  }

  function isInZone({x, y}) {
    const bounds = phone.windows.zone?.zoneBounds;
    return (
      bounds !== undefined &&
      x >= bounds.x &&
      x < bounds.x + bounds.width &&
      y >= bounds.y &&
      y < bounds.y + bounds.height
    );
  }

  const createHandlers = isOnCapsule => ({
    // Neither window is focusable, so a text field keeps its focus.
    onMouseDown: event => event.preventDefault(),
    onPointerDown(event) {
      const point = getPoint(event);
      isTouchInZoneRef.current = !isOnCapsule || isInZone(point);
      if (isTouchInZoneRef.current) {
        event.currentTarget.setPointerCapture(event.pointerId);
        recognizer.handleDown(point, isOnCapsule);
      }
    },
    onPointerMove: event => recognizer.handleMove(getPoint(event)),
    onPointerUp: event => recognizer.handleUp(getPoint(event)),
    onPointerCancel: recognizer.handleCancel,
  });

  function handleCapsuleClick({detail: clickCount}) {
    // A click from the keyboard has a clickCount of 0.
    if (clickCount === 0 || !isTouchInZoneRef.current) {
      phone.pressCapsule();
    }
  }

  return {
    zoneHandlers: createHandlers(false),
    capsuleHandlers: {...createHandlers(true), onClick: handleCapsuleClick},
  };
}
