import {NavigationContainer, type Theme} from '@react-navigation/native';
import {useMemo, type ComponentProps} from 'react';
import {StatusBar} from 'react-native';
import {useTheme} from '../theme/ThemeProvider';
import {FONTS} from '../theme/typography';

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: {fontFamily: FONTS.medium, fontWeight: 'normal'},
  medium: {fontFamily: FONTS.semibold, fontWeight: 'normal'},
  bold: {fontFamily: FONTS.bold, fontWeight: 'normal'},
  heavy: {fontFamily: FONTS.extrabold, fontWeight: 'normal'},
};

export function ThemedNavigationContainer({children, ...props}: ComponentProps<typeof NavigationContainer>) {
  const {isDark, colors} = useTheme();
  const theme = useMemo(() => {
    const {primary, background, card, border, foreground: text, danger: notification} = colors;
    return {dark: isDark, fonts: NAVIGATION_FONTS, colors: {primary, background, card, border, text, notification}};
  }, [isDark, colors]);
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}} {...props}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
