/** Text as a QR code, black on white with the margin that scanners need. */
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { palette } from '@/constants/palette';
import { width } from '@/constants/sizes';

const QUIET_MODULES = 4;
const EDGE = 0.4 * width.form;

export function QrCode({ text, label }) {
  const { size, outline } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: QUIET_MODULES });
    const squares = code.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, outline: squares.join('') };
  }, [text]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={EDGE} height={EDGE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palette.page} />
        <Path d={outline} fill={palette.ink} />
      </Svg>
    </View>
  );
}
