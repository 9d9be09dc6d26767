import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Skeleton} from '../../../components/Skeleton';

const GROUP_ROW_COUNT = 4;

/** The loading state of a report, in the shape of its total and its group rows. */
export function ReportSkeleton() {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <View className="gap-3 px-4 pb-4">
        <Skeleton height={102} radius={14} />
        <Skeleton width="60%" height={12} />
      </View>
      {Array.from({length: GROUP_ROW_COUNT}, (_, index) => (
        <View key={index} className="gap-2.5 border-t border-border px-4 py-3">
          <Skeleton width="40%" height={14} />
          <Skeleton height={10} />
          <Skeleton width="30%" height={12} />
        </View>
      ))}
    </View>
  );
}
