import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyRow} from '../../shared/EmptyRow';

const FIRST_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  emptyText: string;
  renderItem(item: Item): ReactNode;
}

/** The first rows of a `SectionCard`, with a button for more. */
export function ExpandableRows<Item>({items, emptyText, renderItem}: ExpandableRowsProps<Item>) {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  return (
    <>
      {items.length === 0 && <EmptyRow message={emptyText} />}
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <View className="border-t border-border">
          <Button
            variant="link"
            label={t('customers.showMore', {count: Math.min(PAGE_SIZE, items.length - rowCount)})}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        </View>
      )}
    </>
  );
}
