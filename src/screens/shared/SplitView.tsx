import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {SecondPane} from './SecondPane';

/** A list beside its detail from 1000 points of width. Below that only the list shows, and the screen pushes the detail. */
export function SplitView({list, detail}: {list: ReactNode; detail: ReactNode}) {
  const {hasTwoPanes} = useLayout();
  return (
    <View className="flex-1 flex-row gap-4">
      <View className={`gap-2 ${hasTwoPanes && detail ? 'w-[340px]' : 'flex-1'}`}>{list}</View>
      {Boolean(detail) && <SecondPane className="flex-1">{detail}</SecondPane>}
    </View>
  );
}
