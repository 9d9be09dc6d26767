import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {RowSkeletons} from '../../components/Skeleton';
import {selectLoadStatus} from '../../features/records/selectors';
import {useRefresh} from '../../hooks/useRefresh';
import {useAppSelector} from '../../hooks/useStore';
import {UnavailableState} from './UnavailableState';

/** FlashList lays out every item whenever its data changes, so it gets more rows only as the user scrolls. */
const FIRST_ROW_LIMIT = 120;
const DRAW_DISTANCE = 100;

interface RecordListProps<Item> extends Omit<FlashListProps<Item>, 'onEndReached'> {
  data: readonly Item[];
  /** The partition whose first sync decides between the loading and the empty state. */
  partitionName: string;
  emptyState: EmptyStateProps;
  /** Present while a search or a filter is active. */
  onClearFilters?(): void;
  skeleton?: ReactElement;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A list with pull to refresh and the loading, unavailable, no-results and empty states. */
export function RecordList<Item extends {id: string}>({
  partitionName,
  emptyState,
  onClearFilters,
  skeleton,
  listRef,
  data,
  ...listProps
}: RecordListProps<Item>) {
  const {t} = useTranslation();
  const loadStatus = useAppSelector(state => selectLoadStatus(state, partitionName));
  const refreshProps = useRefresh();
  const [rowLimit, setRowLimit] = useState(FIRST_ROW_LIMIT);
  const rows = useMemo(() => data.slice(0, rowLimit), [data, rowLimit]);

  if (data.length > 0) {
    return (
      <FlashList
        ref={listRef}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => rows.length < data.length && setRowLimit(rowLimit * 2)}
        onEndReachedThreshold={2}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{disabled: true}}
        {...refreshProps}
        {...listProps}
      />
    );
  }
  if (loadStatus === 'loading') {
    return skeleton ?? <RowSkeletons />;
  }
  if (loadStatus === 'unavailable') {
    return <UnavailableState />;
  }
  if (onClearFilters) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noResults.title')}
        hint={t('common.noResults.hint')}
        action={{label: t('common.noResults.clear'), variant: 'secondary', onPress: onClearFilters}}
      />
    );
  }
  return <EmptyState {...emptyState} />;
}
