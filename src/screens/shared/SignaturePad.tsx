import {useMemo, useState, type Dispatch, type SetStateAction} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {appendSignaturePoint, SIGNATURE_WIDTH} from '../../../server/src/domain/signature';
import {SignatureDrawing} from './SignatureView';

interface SignaturePadProps {
  path: string;
  /** A state setter, because several points can arrive between two renders. */
  setPath: Dispatch<SetStateAction<string>>;
  hasError: boolean;
}

export function SignaturePad({path, setPath, hasError}: SignaturePadProps) {
  const {t} = useTranslation();
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({x, y}) => setPath(current => appendSignaturePoint(current, 'M', {x, y}, padWidth)))
        .onUpdate(({x, y}) => setPath(current => appendSignaturePoint(current, 'L', {x, y}, padWidth))),
    [setPath, padWidth],
  );

  return (
    <View
      className={`overflow-hidden rounded-field border bg-background ${hasError ? 'border-danger' : 'border-border'}`}>
      <View className="absolute inset-x-5 bottom-[22%] h-px bg-border" />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signature.pad')}
          collapsable={false}
          onLayout={event => setPadWidth(event.nativeEvent.layout.width)}>
          <SignatureDrawing path={path} />
        </View>
      </GestureDetector>
    </View>
  );
}
