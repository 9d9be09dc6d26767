import type {ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Button, type ButtonProps} from './Button';

/** Reveals `action` on a swipe to the left. The same action must also be reachable without the gesture. */
export function SwipeableRow({action, children}: {action: ButtonProps; children: ReactNode}) {
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={() => (
        <View aria-hidden className="justify-center pl-3">
          <Button variant="danger" {...action} />
        </View>
      )}>
      {children}
    </Swipeable>
  );
}
