// A box is {left, top, right, bottom}.

export function createBox({ x, y }, width, height) {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function expandBox({ left, top, right, bottom }, margin) {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function getViewportBox({ width, height }) {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsPoint(box, { x, y }) {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function containsBox(outer, { left, top, right, bottom }) {
  return containsPoint(outer, { x: left, y: top }) && containsPoint(outer, { x: right, y: bottom });
}
