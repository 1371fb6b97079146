import {getRectangleStyle, joinClassNames} from '../layout';

export function Zone({zone, handlers}) {
  return (
    <div
      data-testid="zone"
      className={joinClassNames('zone', zone.isHighlighted && 'highlighted')}
      style={{
        ...getRectangleStyle(zone.zoneBounds),
        color: zone.highlightColor,
      }}
      {...handlers}
    />
  );
}
