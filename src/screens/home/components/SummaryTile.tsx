import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon, IconBox} from '../../../components/Icon';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import type {IconName} from '../../../device/deviceServices';
import {useLayout} from '../../../hooks/useLayout';
import type {Tone} from '../../../theme/tones';
import {useLoadStatus} from '../useLoadStatus';

interface SummaryTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  count: number;
  footer: string;
  /** The partitions that `count` is read from. It shows once they have loaded. */
  partitionNames: readonly string[];
  onPress(): void;
}

export function SummaryTile({label, icon, tone, count, footer, partitionNames, onPress}: SummaryTileProps) {
  const {t} = useTranslation();
  const {isPhone, hasTwoPanes} = useLayout();
  const loadStatus = useLoadStatus(partitionNames);
  const footerText = {loading: t('common.loading'), unavailable: t('common.unavailable.title'), loaded: footer}[
    loadStatus
  ];
  const countText = loadStatus === 'loaded' ? String(count) : '–';

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${countText}, ${footerText}`}
      onPress={onPress}
      className={`grow overflow-hidden rounded-card border border-border bg-card active:opacity-70 ${hasTwoPanes ? 'basis-0' : 'basis-2/5'}`}>
      <View className={`gap-2 py-3 ${isPhone ? 'px-3' : 'px-4 pt-4'}`}>
        <View className={`flex-row items-center ${isPhone ? 'gap-2' : 'gap-3'}`}>
          <IconBox name={icon} tone={tone} size={isPhone ? 32 : 40} />
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          {!isPhone && <Icon name="chevron-right" color="secondary" />}
        </View>
        {loadStatus === 'loading' ? <Skeleton width={56} height={34} /> : <Text variant="display">{countText}</Text>}
      </View>
      <View className={`grow justify-center bg-muted py-2.5 ${isPhone ? 'px-3' : 'px-4'}`}>
        <Text variant="caption">{footerText}</Text>
      </View>
    </Pressable>
  );
}
