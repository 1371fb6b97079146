import {useEffect, useState} from 'react';
import {getRectangleStyle, joinClassNames} from '../layout';
import {usePhone} from '../phone_context';
import {createGestureRecognizer} from './gesture_recognizer';

export function Zone({zone}) {
  const phone = usePhone();
  const [recognizer] = useState(() =>
    createGestureRecognizer({
      isEnabled: gesture =>
        phone.windows.zone?.enabledGestures.includes(gesture),
      onGesture: phone.performGesture,
    }),
  );
  useEffect(() => recognizer.cancel, [recognizer]);

  function handlePointerDown(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    recognizer.handleDown(event);
  }

  return (
    <div
      data-testid="zone"
      className={joinClassNames('zone', zone.isHighlighted && 'highlighted')}
      style={{
        ...getRectangleStyle(zone.zoneBounds),
        color: zone.highlightColor,
      }}
      // The zone window is not focusable, so a text field keeps its focus.
      onMouseDown={event => event.preventDefault()}
      onPointerDown={handlePointerDown}
      onPointerMove={recognizer.handleMove}
      onPointerUp={recognizer.handleUp}
      onPointerCancel={recognizer.cancel}
    />
  );
}
