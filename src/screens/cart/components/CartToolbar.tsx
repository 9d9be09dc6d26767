import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';

interface CartTool {
  label: string;
  icon: IconName;
  onPress(): unknown;
}

/** The secondary actions, in one row that stays in view between the lines and the totals. */
export function CartToolbar({tools}: {tools: (CartTool | false)[]}) {
  return (
    <View className="flex-row justify-around border-t border-border">
      {tools
        .filter(tool => tool !== false)
        .map(({label, icon, onPress}) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => onPress()}
            className="min-h-14 min-w-11 shrink items-center justify-center gap-0.5 px-1 py-1 active:opacity-70">
            <Icon name={icon} color="primary-text" />
            <Text variant="tab" color="primary-text" className="text-center">
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );
}
