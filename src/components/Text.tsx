import {memo} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import type {ColorToken} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../theme/typography';

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: Exclude<keyof typeof TEXT_STYLES, 'input' | 'tabular'>;
  color?: ColorToken;
  /** Digits of equal width, for figures in a column. */
  isTabular?: boolean;
}

export const Text = memo(function Text({variant = 'body', color, isTabular, ...props}: TextProps) {
  const {textColorStyles} = useTheme();
  const defaultColor = variant === 'label' || variant === 'caption' ? 'secondary' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TEXT_STYLES[variant], isTabular && TEXT_STYLES.tabular, textColorStyles[color ?? defaultColor]]}
    />
  );
});
