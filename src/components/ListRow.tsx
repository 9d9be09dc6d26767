import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle, in a wrapping row. */
  badges?: ReactNode;
  onPress?(): void;
  isSelected?: boolean;
  hasChevron?: boolean;
  /** Omits the top border. */
  isFirst?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  badges,
  onPress,
  isSelected,
  hasChevron,
  isFirst,
}: ListRowProps) {
  const className = `min-h-14 flex-row gap-3 px-4 py-3 ${badges ? 'items-start' : 'items-center'} ${isFirst ? '' : 'border-t border-border'} ${isSelected ? 'bg-primary-tint' : ''}`;
  const content = (
    <>
      {isSelected && <View className="absolute bottom-0 left-0 top-0 w-[3px] bg-primary" />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {badges && <View className="mt-1 flex-row flex-wrap gap-1.5">{badges}</View>}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${className} active:opacity-70`}>
      {content}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );
}
