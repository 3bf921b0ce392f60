// A function without 'worklet' runs in Jest and in a browser, and crashes a phone's UI thread.

const isCalledIn = (code, name) => new RegExp(`(?<![\\w$])${name.replaceAll('$', '\\$')}(\\?\\.)?\\(`).test(code);

/** Names each plain function that this worklet, or one that it captures, would call on the UI thread. */
export function missingWorklets(worklet, name = 'callback', seen = new Set()) {
  if (seen.has(worklet)) return [];
  seen.add(worklet);
  if (!worklet.__workletHash) return [name];

  const code = worklet.__initData?.code ?? '';
  const names = /const\[(.*?)\]=this\.__closure/.exec(code)?.[1].split(',') ?? [];
  const inspect = (value, key) => {
    // A plain function may be captured, to be handed back to the JavaScript thread, as long as it is not called.
    if (typeof value === 'function')
      return value.__workletHash || isCalledIn(code, key) ? missingWorklets(value, key, seen) : [];
    if (value?.constructor !== Object || value._isReanimatedSharedValue || seen.has(value)) return [];
    seen.add(value);
    return Object.entries(value).flatMap(([inner, item]) => inspect(item, inner));
  };
  return names.flatMap((key, index) => inspect(worklet.__closure[index], key));
}

/** A worklet as the UI thread has it: made from its text alone, with frozen copies of what it captured. */
export function asOnUiThread(value) {
  if (value?.__workletHash) {
    const __closure = asOnUiThread(value.__closure);
    return new Function(`'use strict'; return (${value.__initData.code}\n)`)().bind({ __closure });
  }
  if (Array.isArray(value)) return Object.freeze(value.map(asOnUiThread));
  if (value?.constructor !== Object) return value;
  return Object.freeze(Object.fromEntries(Object.entries(value).map(([key, item]) => [key, asOnUiThread(item)])));
}

/** Android splits a view's transform into a move, a turn and a scale. Skew, or rotate–scale–rotate, needs a painter. */
const shears = (worklet) => /\bskew[XY]:|\brotate:.*\bscale[XY]:.*\brotate:/s.test(worklet.__initData?.code ?? '');

/** A library whose hooks throw when given what a phone could not run. `workletsIn` finds them among the arguments. */
function checking(library, hooks, workletsIn) {
  const checked = hooks.map((hook) => [
    hook,
    (...args) => {
      const missing = workletsIn(args).flatMap((each) => (typeof each === 'function' ? missingWorklets(each) : []));
      if (missing.length > 0)
        throw new Error(`${hook} would call ${missing.join(', ')} on the UI thread without 'worklet'.`);
      if (hook === 'useAnimatedStyle' && shears(args[0]))
        throw new Error('Android would drop the shear of this style.');
      return library[hook](...args);
    },
  ]);
  // Copying the other exports would load each, and some warn that they are deprecated.
  const own = new Map(checked);
  return new Proxy({}, { get: (_, name) => own.get(name) ?? library[name] });
}

const HOOKS = ['useFrameCallback', 'useAnimatedStyle', 'useAnimatedProps', 'useDerivedValue', 'useAnimatedReaction'];
const GESTURES = ['usePanGesture', 'usePinchGesture', 'useTapGesture', 'useLongPressGesture'];

/** Every phone test runs on these two. */
export const withWorkletCheck = (reanimated) => checking(reanimated, HOOKS, (args) => args);
export const withGestureCheck = (gestureHandler) =>
  checking(gestureHandler, GESTURES, ([config]) =>
    config.disableReanimated || config.runOnJS ? [] : Object.values(config),
  );
