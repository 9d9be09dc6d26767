import {memo} from 'react';
import {View} from 'react-native';
import type {IconName} from '../device/deviceServices';
import {TONES, type Tone} from '../theme/tones';
import {Icon} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {color, tintClassName} = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1 ${tintClassName}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
});
