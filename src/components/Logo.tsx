import {memo} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {useTheme} from '../theme/ThemeProvider';

export const Logo = memo(function Logo({size = 44}: {size?: number}) {
  const {colors} = useTheme();
  const fill = colors['on-primary'];
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44">
      <Rect width={44} height={44} rx={13} fill={colors.primary} />
      <Rect x={12} y={10} width={6.5} height={24} rx={1.5} fill={fill} />
      <Rect x={20} y={10} width={13} height={6.5} rx={1.5} fill={fill} opacity={0.85} />
      <Rect x={20} y={18.5} width={9} height={6.5} rx={1.5} fill={fill} opacity={0.6} />
    </Svg>
  );
});
