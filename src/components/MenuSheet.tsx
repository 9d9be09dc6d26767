import type {IconName} from '../device/deviceServices';
import type {Tone} from '../theme/tones';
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
  /** Give the reason in `hint`. */
  isDisabled?: boolean;
  onPress(): unknown;
}

function getTone({isDisabled, isDestructive}: MenuItem): Tone {
  if (isDisabled) {
    return 'neutral';
  }
  return isDestructive ? 'danger' : 'primary';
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
  function chooseItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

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
              leading={item.icon && <IconBox name={item.icon} tone={getTone(item)} size={36} />}
              trailing={item.isSelected && <Icon name="check" color="primary-text" />}
              onPress={item.isDisabled ? undefined : () => chooseItem(item)}
            />
          ))}
      </Card>
    </Sheet>
  );
}
