import {useTranslation} from 'react-i18next';
import {selectNewLeadSummary, selectOpenQuoteSummary, selectTodayAppointments} from '../../../features/home/selectors';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../hooks/useStore';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {joinDetails} from '../../../utils/formatters';
import {LowStockTile} from './LowStockTile';
import {SummaryTile} from './SummaryTile';

const APPOINTMENT_TYPES = ['installation', 'measurement', 'consultation'] as const;

export function SalesTiles({now}: {now: string}) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {formatWholeMoney} = useFormatters();
  const appointments = useAppSelector(state => selectTodayAppointments(state, now));
  const {quoteCount, total, expiringCount} = useAppSelector(state => selectOpenQuoteSummary(state, now));
  const {leadCount, topSource} = useAppSelector(selectNewLeadSummary);

  const appointmentCounts = APPOINTMENT_TYPES.map(type => {
    const count = appointments.filter(appointment => appointment.type === type).length;
    return count > 0 && t(`home.jobs.${type}`, {count});
  });
  const quoteDetails = joinDetails(
    formatWholeMoney(total),
    expiringCount > 0 && t('home.quotes.expiring', {count: expiringCount}),
  );

  return (
    <>
      <SummaryTile
        label={t('home.jobs.label')}
        icon="hammer-wrench"
        tone="primary"
        count={appointments.length}
        footer={joinDetails(...appointmentCounts) || t('home.jobs.none')}
        partitionNames={['appointments']}
        onPress={() => openTab('Calendar')}
      />
      <SummaryTile
        label={t('home.quotes.label')}
        icon="file-document-outline"
        tone="info"
        count={quoteCount}
        footer={quoteCount > 0 ? quoteDetails : t('home.quotes.none')}
        partitionNames={['quotes']}
        onPress={() => openTab('Quotes')}
      />
      <LowStockTile />
      <SummaryTile
        label={t('home.leads.label')}
        icon="account-plus-outline"
        tone="success"
        count={leadCount}
        footer={topSource ? t('home.leads.topSource', topSource) : t('home.leads.none')}
        partitionNames={['leads']}
        onPress={() => openTab('Pipeline')}
      />
    </>
  );
}
