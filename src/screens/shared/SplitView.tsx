import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';

/** A list beside its detail from 1000 points of width. Below that only the list shows, and the screen pushes the detail. */
export function SplitView({list, detail}: {list: ReactNode; detail: ReactNode}) {
  const {hasTwoPanes} = useLayout();
  // After a rotation to one pane the detail stays mounted, so that its open sheet keeps what was typed.
  const [hasHadTwoPanes, setHasHadTwoPanes] = useState(hasTwoPanes);
  if (hasTwoPanes && !hasHadTwoPanes) {
    setHasHadTwoPanes(true);
  }
  return (
    <View className="flex-1 flex-row gap-4">
      <View className={`gap-2 ${hasTwoPanes && detail ? 'w-[340px]' : 'flex-1'}`}>{list}</View>
      {hasHadTwoPanes && Boolean(detail) && (
        <View
          aria-hidden={!hasTwoPanes}
          pointerEvents={hasTwoPanes ? 'auto' : 'none'}
          className={hasTwoPanes ? 'flex-1' : 'invisible absolute inset-0 opacity-0'}>
          {detail}
        </View>
      )}
    </View>
  );
}
