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
  secondaryAction?: ButtonProps;
}

export function EmptyState({icon, title, hint, tone, action, secondaryAction}: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconBox name={icon} tone={tone} size={80} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-80 text-center">
        {hint}
      </Text>
      {action && (
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">
          <Button isLarge {...action} />
          {secondaryAction && <Button isLarge {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
