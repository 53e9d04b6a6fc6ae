import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import colors from '../../constants/colors';

export default function TicketIllustration() {
  return (
    <Svg width={160} height={144} viewBox="0 0 160 144">
      <Circle cx={80} cy={72} r={70} fill={colors.accentSurface} />
      <G transform="rotate(-8 80 72)">
        <Rect
          x={10}
          y={38}
          width={140}
          height={68}
          rx={12}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <Path d="M10 58V50a12 12 0 0 1 12-12h86v20z" fill={colors.primary} />
        <Line
          x1={108}
          y1={40}
          x2={108}
          y2={106}
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path d="M25 73h50M25 87h30" stroke={colors.border} strokeWidth={6} strokeLinecap="round" />
        <Path
          d="M120 57v32M126 57v32M133 57v32M139 57v32"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      </G>
    </Svg>
  );
}
