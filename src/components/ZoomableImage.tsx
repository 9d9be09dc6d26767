import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {IconButton} from './Button';

const MAX_SCALE = 5;
const STEP_SCALE = 2.5;

/** Fills its parent. Pinch, double tap or the button zooms; dragging moves the zoomed image. */
export function ZoomableImage({uri, label}: {uri: string; label: string}) {
  const {t} = useTranslation();
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});
  const size = useSharedValue({width: 0, height: 0});

  function limitOffset(x: number, y: number) {
    'worklet';
    const maxX = (size.value.width * (scale.value - 1)) / 2;
    const maxY = (size.value.height * (scale.value - 1)) / 2;
    return {x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  }

  function toggleZoom() {
    'worklet';
    scale.value = withTiming(scale.value > 1 ? 1 : STEP_SCALE);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => {
      scale.value = clamp(scale.value * event.scaleChange, 1, MAX_SCALE);
    }),
    Gesture.Pan().onChange(event => {
      offset.value = limitOffset(offset.value.x + event.changeX, offset.value.y + event.changeY);
    }),
    Gesture.Tap().numberOfTaps(2).maxDistance(16).onEnd(toggleZoom),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const {x, y} = limitOffset(offset.value.x, offset.value.y);
    return {flex: 1, transform: [{translateX: x}, {translateY: y}, {scale: scale.value}]};
  });

  return (
    <View
      className="flex-1 overflow-hidden rounded-field bg-muted"
      onLayout={({nativeEvent: {layout}}) => size.set({width: layout.width, height: layout.height})}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={zoomStyle}>
          <Image
            alt={label}
            accessibilityLabel={label}
            source={{uri}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        label={t('common.zoom')}
        onPress={toggleZoom}
        className="absolute bottom-3 right-3"
      />
    </View>
  );
}
