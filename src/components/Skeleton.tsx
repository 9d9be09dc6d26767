import type {ComponentClass} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import {useDevice} from '../context/DeviceContext';
import type {GradientProps} from '../device/deviceServices';
import {useTheme} from '../theme/ThemeProvider';

export function Skeleton({
  width = '100%',
  height,
  radius = 6,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}) {
  const {Gradient} = useDevice();
  const {colors} = useTheme();
  return (
    <ShimmerPlaceholder
      // The library's type admits only class components, although it renders any component.
      LinearGradient={Gradient as ComponentClass<GradientProps>}
      isInteraction={false}
      width={320}
      shimmerColors={[colors.muted, colors.border, colors.muted]}
      style={{width, height, borderRadius: radius}}
    />
  );
}

export function RowSkeletons({rowCount = 6}: {rowCount?: number}) {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <Skeleton width={48} height={48} radius={12} />
          <View className="flex-1 gap-2">
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}
