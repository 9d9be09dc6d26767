import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {SearchField} from '../../components/SearchField';
import {useLayout} from '../../hooks/useLayout';

interface DocumentListFrameProps {
  search: {placeholder: string; value: string; onChange(text: string): void};
  createAction: {label: string; onPress(): void};
  filterChips: ReactNode;
  children: ReactNode;
}

/** The search field, create button, filters and card around a list of quotes or orders. */
export function DocumentListFrame({search, createAction, filterChips, children}: DocumentListFrameProps) {
  const {isPhone} = useLayout();
  return (
    <>
      <View className="flex-row gap-2">
        <SearchField {...search} className="flex-1" />
        <IconButton variant="primary" icon="plus" {...createAction} />
      </View>
      {filterChips}
      <Card className={`flex-1 ${isPhone ? 'mb-3' : ''}`}>{children}</Card>
    </>
  );
}
