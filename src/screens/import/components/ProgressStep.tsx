import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNumber} from '../../../../server/src/domain/formatting';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useGetImportProgressQuery} from '../../../services/api.generated';

const POLLING_INTERVAL_MS = 500;

export function ProgressStep({importId, fileName}: {importId: string; fileName: string}) {
  const {t} = useTranslation();
  const {data: progress} = useGetImportProgressQuery({id: importId}, {pollingInterval: POLLING_INTERVAL_MS});
  const percent = progress ? Math.round((100 * progress.processedCount) / progress.totalCount) : 0;
  const title = t('imports.apply.title', {fileName});
  return (
    <Card className="flex-1 items-center justify-center gap-3 p-6">
      <IconBox name="tray-arrow-down" size={80} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 w-full max-w-96 overflow-hidden rounded-full bg-muted">
        <View className="h-2 min-w-2 rounded-full bg-primary" style={{width: `${percent}%`}} />
      </View>
      <Text variant="strong" isTabular>
        {progress
          ? t('imports.apply.progress', {
              processed: formatNumber(progress.processedCount),
              total: formatNumber(progress.totalCount),
            })
          : t('imports.apply.uploading')}
      </Text>
      <Text color="secondary" className="text-center">
        {t('imports.apply.hint')}
      </Text>
    </Card>
  );
}
