/** Runs in the page. Lists what is cut off, covered, broken or too small on the screen or dialog that is in front. */
export function findFaults() {
  const TOUCH_PX = 44;
  const SLACK_PX = 1.5;
  /** A word wider than this fits in no dialog on the narrowest phone, so it has to break. */
  const LINE_PX = 288;
  const SIDES = { X: ['left', 'right'], Y: ['top', 'bottom'] };

  const isShown = (element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const front = (selector) => [...document.querySelectorAll(selector)].findLast(isShown);
  const scope = front('[aria-modal]') ?? front('main');
  const faults = new Set();
  const report = (fault, ...parts) => faults.add(`${fault}: ${parts.map(({ name }) => name.slice(0, 40)).join(' / ')}`);
  const holds = (outer, inner, [from, to]) => inner[from] > outer[from] - SLACK_PX && inner[to] < outer[to] + SLACK_PX;

  /** Checks that a box can be brought wholly into view, and finds the part of it that is in view now. */
  function place(name, element, box, firstAncestor) {
    const [reach, inView] = [{ ...box }, { ...box }];
    const part = { name, element, box, inView, scroller: null };
    for (let ancestor = firstAncestor; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style.overflow === 'visible') continue;
      const frame = ancestor.getBoundingClientRect();
      for (const [axis, [from, to]] of Object.entries(SIDES)) {
        if (/auto|scroll/.test(style[`overflow${axis}`])) {
          part.scroller ??= ancestor;
          if (frame[to] - frame[from] < Math.min(TOUCH_PX, box[to] - box[from])) report('No room to scroll', part);
          [reach[from], reach[to]] = [frame[from], frame[to]];
        } else if (!holds(frame, reach, [from, to])) report('Clipped', part);
        [inView[from], inView[to]] = [Math.max(inView[from], frame[from]), Math.min(inView[to], frame[to])];
      }
    }
    const screen = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
    if (!Object.values(SIDES).every((sides) => holds(screen, reach, sides))) report('Off the screen', part);
    return part;
  }

  // What the keyboard skips is a backdrop that takes touches, and controls may stand on it.
  const controls = [...scope.querySelectorAll('button, input, textarea, [tabindex="0"][role]')]
    .filter((element) => isShown(element) && (element.tabIndex === 0 || element.disabled))
    .map((element) => {
      const box = element.getBoundingClientRect().toJSON();
      const control = place(element.ariaLabel ?? element.textContent, element, box, element.parentElement);
      if (Math.min(box.width, box.height) < TOUCH_PX - 0.5) report('Too small', control);
      if (element.inputMode === 'decimal' && element.scrollWidth > element.clientWidth + 1) report('Clipped', control);
      return control;
    });

  const lines = [];
  const range = document.createRange();
  for (const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT); walker.nextNode();) {
    const { currentNode: node } = walker;
    const [name, element] = [node.data, node.parentElement];
    if (!name.trim() || !isShown(element)) continue;
    range.selectNode(node);
    const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
    // A font's box is taller than its letters, and a space may hang over the end of a line.
    for (const { left, right, top, bottom, height } of boxes) {
      const [x, y] = [boxes.length > 1 ? height / 4 : 0, height / 4];
      lines.push(place(name, element, { left: left + x, right: right - x, top: top + y, bottom: bottom - y }, element));
    }
    for (const { 0: word, index } of boxes.length > 1 ? name.matchAll(/[\p{sc=Latn}\p{sc=Cyrl}\p{sc=Arab}]+/gu) : []) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      const widthPx = pieces.reduce((sum, { width }) => sum + width, 0);
      if (pieces.at(-1)?.top > pieces[0]?.top + 4 && widthPx < LINE_PX) report('Broken word', { name: word });
    }
  }

  const meet = (a, b) => {
    const [one, other] = a.scroller === b.scroller ? [a.box, b.box] : [a.inView, b.inView];
    return Object.values(SIDES).every(
      ([from, to]) => Math.min(one[to], other[to]) - Math.max(one[from], other[from]) > SLACK_PX,
    );
  };
  const within = (inner, outer) => Object.values(SIDES).every((sides) => holds(outer.box, inner.box, sides));
  for (const [index, control] of controls.entries()) {
    // A row may carry a button in a place that it keeps free.
    for (const other of controls.slice(index + 1))
      if (meet(control, other) && !(within(other, control) && !within(control, other)))
        report('Overlap', control, other);
    for (const line of lines) {
      if (!control.element.contains(line.element)) {
        if (meet(control, line)) report('Overlap', control, line);
      } else if (!within(line, control)) report('Spills out', line);
    }
  }
  for (const [index, line] of lines.entries())
    for (const other of lines.slice(index + 1))
      if (other.element !== line.element && meet(line, other)) report('Overlap', line, other);
  return [...faults];
}

/**
 * Runs in the page. Lists the pictures that are too small to use, and a stage's main button if it needs scrolling to.
 * `timeline` starts the name of one that is only a strip.
 */
export function findCrampedParts(timeline) {
  const LEAST_PICTURE_PX = 96;
  const shown = (selector, scope = document) =>
    [...scope.querySelectorAll(selector)].filter((found) => found.checkVisibility());
  const scope = shown('[aria-modal]').at(-1) ?? shown('main').at(-1);
  const faults = shown('[role=img][aria-label]', scope).flatMap((picture) => {
    const { width, height } = picture.getBoundingClientRect();
    const size = `${Math.round(width)} × ${Math.round(height)}`;
    const leastHeightPx = picture.ariaLabel.startsWith(timeline) ? 24 : LEAST_PICTURE_PX;
    return width < LEAST_PICTURE_PX || height < leastHeightPx
      ? `Small picture: ${picture.ariaLabel.slice(0, 40)}, ${size}`
      : [];
  });
  const main = shown('[data-testid=stage-controls] button', scope).at(-1);
  if (!main) return faults;
  const { x, y, width, bottom } = main.getBoundingClientRect();
  const reached = [y + 2, bottom - 2].every((down) => main.contains(document.elementFromPoint(x + width / 2, down)));
  return reached ? faults : [...faults, `Out of view: ${main.ariaLabel}`];
}
