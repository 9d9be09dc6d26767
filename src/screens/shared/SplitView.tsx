import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';

/** A list beside its detail from 1000 points of width. Below that only the list shows, and the screen pushes the detail. */
export function SplitView({list, detail}: {list: ReactNode; detail: ReactNode}) {
  const {hasTwoPanes} = useLayout();
  const hasDetail = hasTwoPanes && Boolean(detail);
  return (
    <View className="flex-1 flex-row gap-4">
      <View className={`gap-2 ${hasDetail ? 'w-[340px]' : 'flex-1'}`}>{list}</View>
      {hasDetail && <View className="flex-1">{detail}</View>}
    </View>
  );
}
