import {View} from 'react-native';
import type {IconName} from '../device/deviceServices';
import type {Tone} from '../theme/tones';
import {Button, type ButtonProps} from './Button';
import {IconBox} from './Icon';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({icon, title, hint, tone, action}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconBox name={icon} tone={tone} size={80} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-80 text-center">
        {hint}
      </Text>
      {action && <Button isLarge className="mt-2" {...action} />}
    </View>
  );
}
