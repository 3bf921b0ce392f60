import { type DerivedValue, startMapper, stopMapper } from 'react-native-reanimated';

/** Calls back now, and in each frame in which the value changes, until the function that it returns is called. */
export function follow<T>(value: DerivedValue<T>, onValue: (value: T) => void): () => void {
  // A mapper may run once more after it has been stopped.
  let stopped = false;
  const tell = () => stopped || onValue(value.get());
  tell();
  const mapper = startMapper(tell, [value]);
  return () => {
    stopped = true;
    stopMapper(mapper);
  };
}
