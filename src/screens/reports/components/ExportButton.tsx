import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {selectIsOffline} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {ReportQuery} from '../useReportFilters';
import {useCsvExport} from '../useCsvExport';

interface ExportButtonProps {
  url: string;
  params: ReportQuery & {rows?: 'records'; group?: string};
  /** Names the file. */
  title: string;
  /** Adds the period to the file name. */
  hasPeriod: boolean;
}

export function ExportButton({url, params, title, hasPeriod}: ExportButtonProps) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const {exportCsv, isExporting} = useCsvExport();
  const baseName = hasPeriod ? t('reports.fileName', {title, from: params.from, to: params.to}) : title;

  return (
    <Button
      variant="tinted"
      icon="tray-arrow-down"
      label={t('reports.exportCsv')}
      isBusy={isExporting}
      isDisabled={isOffline}
      onPress={() => exportCsv(url, params, baseName)}
    />
  );
}
