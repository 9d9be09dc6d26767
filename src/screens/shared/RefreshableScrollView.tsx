import type {ReactNode} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {useRefresh} from '../../hooks/useRefresh';

/** A column of cards with pull to refresh. */
export function RefreshableScrollView({children}: {children: ReactNode}) {
  const refreshProps = useRefresh();
  return (
    <ScrollView contentContainerClassName="grow gap-3 pb-4" refreshControl={<RefreshControl {...refreshProps} />}>
      {children}
    </ScrollView>
  );
}
