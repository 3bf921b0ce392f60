// The part of gifenc that is used. It has no types of its own.
declare module 'gifenc' {
  export type Palette = number[][];
  export function quantize(rgba: Uint8Array, maxColours: number): Palette;
  export function GIFEncoder(options: { auto: false; initialCapacity: number }): {
    writeHeader(): void;
    writeFrame(
      indices: Uint8Array,
      width: number,
      height: number,
      options: { first: boolean; palette?: Palette; delay: number },
    ): void;
    finish(): void;
    /** A copy of what has been written since `reset`. */
    bytes(): Uint8Array;
    reset(): void;
  };
}
