// Skia's own stand-in paints with CanvasKit but has no view. This adds one, which loses pictures as the real one does.
const { createElement, useLayoutEffect, useState } = require('react');
const { AppState, Platform, View } = require('react-native');

// Jest's sandbox lacks this. Skia names methods by it as it loads, so another library must not define it later.
Symbol.dispose ??= Symbol('Symbol.dispose');

const DRAW_MS = 16;

const quirks = {
  /** JavaScript has been reloaded, so a picture is discarded if its view has not mounted. That takes this long. */
  mountMs: 0,
  /** A draw is under way for this long, and a picture that comes during it is not drawn. */
  startDraw: () => void (drawnAtMs = Date.now() + DRAW_MS),
};
let drawnAtMs = 0;

beforeEach(() => void (quirks.mountMs = 0));

/** Its `picture` prop is a function that gives what the screen shows. */
function Canvas({ children, style }) {
  const [shown, show] = useState(null);
  const [mountsAtMs] = useState(() => Date.now() + quirks.mountMs);
  const inBackground = () => Platform.OS === 'ios' && AppState.currentState === 'background';

  useLayoutEffect(() => {
    if (Date.now() < Math.max(mountsAtMs, drawnAtMs) || inBackground()) return;
    const { picture } = children.props;
    picture.record?.();
    show(() => () => (picture.get?.() ?? picture).record());
  }, [children, mountsAtMs]);
  return createElement(View, { style, picture: shown });
}

function install(skia) {
  const { createPicture, Skia } = skia;
  // A frame of a live painting is recorded only if a test looks at it, since CanvasKit's memory is never collected.
  skia.createPicture = (paint, size) => {
    let picture;
    return { record: () => (picture ??= createPicture(paint, size)) };
  };
  skia.createPicture.__workletHash = 1;
  skia.Canvas = Canvas;
  // On a phone it is a native object, which any thread may call.
  Object.setPrototypeOf(Skia, class Native {}.prototype);

  // CanvasKit lives outside Jest's sandbox, and takes a gradient's colours only in an array of its own.
  const { Shader, Color } = globalThis.CanvasKit;
  const isColourList = (value) => Array.isArray(value) && ArrayBuffer.isView(value[0]);
  for (const name of Object.keys(Shader).filter((key) => /^Make.*Gradient$/.test(key))) {
    const make = Shader[name];
    Shader[name] = (...args) =>
      make(
        ...args.map((arg) =>
          isColourList(arg) ? Color(0, 0, 0).constructor.from(arg.flatMap((colour) => [...colour])) : arg,
        ),
      );
  }
}

module.exports = { install, quirks };
