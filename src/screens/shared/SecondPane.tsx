import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';

/**
 * Shows `children` from 1000 points of width. After a rotation to less they stay mounted and hidden,
 * so that a sheet which they opened keeps what was typed.
 */
export function SecondPane({className, children}: {className: string; children: ReactNode}) {
  const {hasTwoPanes} = useLayout();
  const [isMounted, setIsMounted] = useState(hasTwoPanes);
  if (hasTwoPanes && !isMounted) {
    setIsMounted(true);
  }
  return (
    isMounted && (
      <View
        aria-hidden={!hasTwoPanes}
        pointerEvents={hasTwoPanes ? 'auto' : 'none'}
        className={`${className} ${hasTwoPanes ? '' : 'invisible absolute inset-0 opacity-0'}`}>
        {children}
      </View>
    )
  );
}
