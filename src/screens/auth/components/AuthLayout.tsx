import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import herringboneImage from '../../../assets/images/herringbone.jpg';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {useLayout} from '../../../hooks/useLayout';

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  /** Shows the picture on a phone too, where it takes room from the form. */
  hasPicture?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  picture: {width: '100%', height: '100%'},
  scrollView: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', alignItems: 'center'},
});

export function AuthLayout({title, subtitle, hasPicture, children}: AuthLayoutProps) {
  const {hasTwoPanes, isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const picture = <Image source={herringboneImage} style={styles.picture} />;
  return (
    <View className="flex-1 flex-row bg-background" style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      {hasTwoPanes && <View className="my-5 ml-5 flex-1 overflow-hidden rounded-card">{picture}</View>}
      <View className="flex-1">
        <KeyboardAwareScrollView
          bottomOffset={24}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          <View className="w-full max-w-[440px] gap-3 p-5">
            {(hasPicture || !isPhone) && !hasTwoPanes && (
              <View className="mb-2 h-52 overflow-hidden rounded-card">{picture}</View>
            )}
            <View className="flex-row items-center gap-3">
              <Logo />
              <Text role="heading" variant="display" className="flex-1">
                {title}
              </Text>
            </View>
            {subtitle ? (
              <Text color="secondary" className="mb-2">
                {subtitle}
              </Text>
            ) : null}
            {children}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </View>
  );
}
