import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Layer } from './LayerPainting';
import { createLayerRaster, type LayerRaster } from './layerRaster.web';

export function LayerPainting<T>({ layer }: { layer: Layer<T> }): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const raster = useRef<LayerRaster<T>>(null);
  const { scale } = useWindowDimensions();
  const width = Math.max(1, Math.ceil(layer.widthPx * scale));
  const height = Math.max(1, Math.ceil(layer.heightPx * scale));

  useLayoutEffect(() => {
    raster.current = createLayerRaster(element.current!, scale);
    return raster.current.dispose;
  }, [layer.key, width, height, scale]);

  const show = useEffectEvent(() => raster.current!.show(layer));
  useLayoutEffect(() => show(), [layer.items, layer.key, width, height, scale]);

  const style = { display: 'block', width: width / scale, height: height / scale, pointerEvents: 'none' } as const;
  return <canvas ref={element} aria-hidden width={width} height={height} style={style} />;
}
