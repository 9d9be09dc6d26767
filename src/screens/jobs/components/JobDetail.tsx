import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isOpenAppointmentStatus} from '../../../../server/src/domain/appointments';
import {SectionCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useRecord} from '../../../features/records/hooks';
import {RefreshableScrollView} from '../../shared/RefreshableScrollView';
import {ChecklistCard} from '../../tasks/components/ChecklistCard';
import {JobActions} from './JobActions';
import {JobLogCard} from './JobLogCard';
import {JobSummaryCard} from './JobSummaryCard';
import {MaterialsCard} from './MaterialsCard';
import {SignOffCard} from './SignOffCard';

export function JobDetail({appointmentId}: {appointmentId: string}) {
  const {t} = useTranslation();
  const job = useRecord('appointments', appointmentId);
  if (!job) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title={t('jobs.missing.title')}
        hint={t('jobs.missing.hint')}
      />
    );
  }
  const problem = job.status === 'problem' ? job.events.filter(event => event.kind === 'problem').pop() : undefined;

  return (
    <View className="flex-1">
      <RefreshableScrollView>
        <JobSummaryCard job={job} />
        {problem && <Notice tone="danger" icon="alert-outline" message={problem.text} />}
        {job.isOrderCancelled && isOpenAppointmentStatus(job.status) && (
          <Notice tone="danger" icon="cancel" message={t('jobs.orderCancelledNotice')} />
        )}
        {job.notes !== '' && (
          <SectionCard title={t('jobs.instructions')}>
            <Text className="px-4 pb-4">{job.notes}</Text>
          </SectionCard>
        )}
        <MaterialsCard job={job} />
        <ChecklistCard appointment={job} />
        <JobLogCard job={job} />
        {job.type === 'installation' && job.status !== 'cancelled' && <SignOffCard job={job} />}
      </RefreshableScrollView>
      <JobActions job={job} />
    </View>
  );
}
