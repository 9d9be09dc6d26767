import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import type {IconName} from '../device/deviceServices';
import {useLayout} from '../hooks/useLayout';

interface TabButtonProps {
  name: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(name: string): void;
}

export const TabButton = memo(function TabButton({name, label, icon, isSelected, onPress}: TabButtonProps) {
  const {isPhone} = useLayout();
  const selectedColor = isPhone ? 'primary-text' : 'on-primary';
  const color = isSelected ? selectedColor : isPhone ? 'secondary' : 'rail-text';
  const selectedClassName = isPhone ? 'bg-primary-tint' : 'bg-primary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress(name)}
      className={`items-center gap-1 py-[7px] active:opacity-70 ${isPhone ? 'flex-1' : ''}`}>
      <View className={`h-8 w-[52px] items-center justify-center rounded-field ${isSelected ? selectedClassName : ''}`}>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
});
