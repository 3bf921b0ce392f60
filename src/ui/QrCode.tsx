import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** The most that a QR code holds at its lowest error correction. */
export const QR_MAX_BYTES = 2953;

const QUIET_MODULES = 4;

/** Each run of dark modules in a row is one rectangle. */
function pathOf(rows: boolean[][]): string {
  const runsIn = (row: boolean[]) => [...row.map(Number).join('').matchAll(/1+/g)];
  return rows
    .flatMap((row, y) => runsIn(row).map(({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`))
    .join('');
}

export function QrCode({ link, sidePx }: { link: string; sidePx: number }): ReactNode {
  const { t } = useTranslation();
  const { size, path } = useMemo(() => {
    const code = encode(link, { ecc: 'L', boostEcc: true, border: QUIET_MODULES });
    return { size: code.size, path: pathOf(code.data) };
  }, [link]);
  return (
    <View accessible role="img" aria-label={t('link.qr')} style={{ alignSelf: 'center' }}>
      <Svg width={sidePx} height={sidePx} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
}
