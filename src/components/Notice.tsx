import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {IconName} from '../device/deviceServices';
import {TONES, type Tone} from '../theme/tones';
import {Icon} from './Icon';
import {Text} from './Text';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({message, tone = 'neutral', icon = 'information-outline', action}: NoticeProps) {
  const {color, tintClassName} = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`min-h-10 flex-row items-center gap-2 rounded-field px-3 ${tintClassName}`}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="chip" color={color} className="w-0 flex-1 py-2">
        {message}
      </Text>
      {action}
    </View>
  );
}
