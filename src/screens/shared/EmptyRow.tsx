import {View} from 'react-native';
import {Text} from '../../components/Text';

/** The empty state of a `SectionCard`. */
export function EmptyRow({message}: {message: string}) {
  return (
    <View className="border-t border-border p-4">
      <Text color="secondary">{message}</Text>
    </View>
  );
}
