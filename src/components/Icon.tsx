import {memo} from 'react';
import {View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import type {IconName} from '../device/deviceServices';
import type {ColorToken} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {TONES, type Tone} from '../theme/tones';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export const Icon = memo(function Icon({name, size = 20, color = 'foreground'}: IconProps) {
  const {Glyph} = useDevice();
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph name={name} size={size} color={colors[color]} />
    </View>
  );
});

/** An icon on a tinted rounded square. */
export function IconBox({name, tone = 'primary', size = 40}: {name: IconName; tone?: Tone; size?: number}) {
  return (
    <View
      className={`items-center justify-center ${TONES[tone].tintClassName}`}
      style={{width: size, height: size, borderRadius: size * 0.28}}>
      <Icon name={name} size={Math.round(size / 2)} color={TONES[tone].color} />
    </View>
  );
}
