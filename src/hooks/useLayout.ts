import {useWindowDimensions} from 'react-native';

const TABLET_MIN_WIDTH = 600;
const TWO_PANE_MIN_WIDTH = 1000;

export function useLayout(): {isPhone: boolean; hasTwoPanes: boolean; width: number} {
  const {width} = useWindowDimensions();
  return {isPhone: width < TABLET_MIN_WIDTH, hasTwoPanes: width >= TWO_PANE_MIN_WIDTH, width};
}
