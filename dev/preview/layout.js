export const getRectangleStyle = ({x, y, width, height}) => ({
  left: x,
  top: y,
  width,
  height,
});

export const joinClassNames = (...names) => names.filter(Boolean).join(' ');
