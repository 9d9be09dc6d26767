import type {IconName} from '../device/deviceServices';
import {Card} from './Card';
import {Icon, IconBox} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): unknown;
}

/** A list of actions or choices. It closes when one is pressed. Falsy items are skipped. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: (MenuItem | false | undefined)[];
  onClose(): void;
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {items
          .filter(item => !!item)
          .map((item, index) => (
            <ListRow
              key={index}
              isFirst={index === 0}
              title={item.label}
              subtitle={item.hint}
              leading={
                item.icon && <IconBox name={item.icon} tone={item.isDestructive ? 'danger' : 'primary'} size={36} />
              }
              trailing={item.isSelected && <Icon name="check" color="primary-text" />}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </Card>
    </Sheet>
  );
}
