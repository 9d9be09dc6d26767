import {memo} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

function getInitials(name: string): string {
  const words = name.split(/\s+/).filter(word => word.toLowerCase() !== word.toUpperCase());
  return (words.length > 0 ? words : [name])
    .slice(0, 2)
    .map(word => [...word][0]?.toUpperCase())
    .join('');
}

export const Avatar = memo(function Avatar({name, size = 36}: {name: string; size?: number}) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary-tint"
      style={{width: size, height: size}}>
      <Text variant={size >= 48 ? 'heading' : 'captionStrong'} color="primary-text">
        {getInitials(name)}
      </Text>
    </View>
  );
});
