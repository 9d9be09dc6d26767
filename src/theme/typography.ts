import {StyleSheet} from 'react-native';

export const FONTS = {
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
};

export const MAX_FONT_SCALE = 1.3;

export const TEXT_STYLES = StyleSheet.create({
  display: {fontFamily: FONTS.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6},
  title: {fontFamily: FONTS.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4},
  heading: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2},
  strong: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  chip: {fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
  label: {fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase'},
  tab: {fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14},
  input: {fontFamily: FONTS.medium, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid'},
  tabular: {fontVariant: ['tabular-nums']},
});
