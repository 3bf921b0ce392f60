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

const HOOKS = ['useFrameCallback', 'useAnimatedStyle', 'useAnimatedProps', 'useDerivedValue', 'useAnimatedReaction'];

/** Reanimated, with hooks that throw when given what a phone could not run. Every phone test runs on it. */
export function withWorkletCheck(reanimated) {
  const checked = HOOKS.map((hook) => [
    hook,
    (...args) => {
      const missing = args.flatMap((arg) => (typeof arg === 'function' ? missingWorklets(arg) : []));
      if (missing.length > 0)
        throw new Error(`${hook} would call ${missing.join(', ')} on the UI thread without 'worklet'.`);
      return reanimated[hook](...args);
    },
  ]);
  return { __esModule: true, ...reanimated, ...Object.fromEntries(checked) };
}
