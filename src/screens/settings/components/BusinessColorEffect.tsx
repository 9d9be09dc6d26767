import {useLayoutEffect} from 'react';
import {selectBusiness} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useThemeSettings} from '../../../theme/ThemeProvider';

/** Gives the theme, which is above the store, the business's color while mounted. */
export function BusinessColorEffect() {
  const color = useAppSelector(state => selectBusiness(state)?.color);
  const {setBusinessColor} = useThemeSettings();
  useLayoutEffect(() => {
    setBusinessColor(color);
    return () => setBusinessColor(undefined);
  }, [color, setBusinessColor]);
  return null;
}
