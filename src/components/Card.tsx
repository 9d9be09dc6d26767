import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

export function Card({children, className = ''}: {children: ReactNode; className?: string}) {
  return <View className={`overflow-hidden rounded-card border border-border bg-card ${className}`}>{children}</View>;
}

export function SectionTitle({title, action}: {title: string; action?: ReactNode}) {
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="h-4 w-1 rounded-full bg-primary" />
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}

/** A card with a title. `children` reach its edges; rows bring their own padding and top border. */
export function SectionCard({
  title,
  action,
  children,
  className,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
  className?: string;
}) {
  return (
    <Card className={className}>
      <View className="px-4 py-1">
        <SectionTitle title={title} action={action} />
      </View>
      {children}
    </Card>
  );
}
