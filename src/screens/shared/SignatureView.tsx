import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
  SIGNATURE_WIDTH,
  type Signature,
} from '../../../server/src/domain/signature';
import {useTheme} from '../../theme/ThemeProvider';

/** Draws `path` across the full width of its parent. */
export function SignatureDrawing({path}: {path: string}) {
  const {colors} = useTheme();
  return (
    <View pointerEvents="none" style={{aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT}}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function SignatureView({signature}: {signature: Signature}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.signedBy', {name: signature.signerName})}
      className="w-full max-w-80">
      <SignatureDrawing path={signature.path} />
    </View>
  );
}
