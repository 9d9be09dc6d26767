import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {selectOrderJobs} from '../../../features/orders/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {JobRow} from '../../jobs/components/JobRow';

export function OrderJobsCard({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const jobs = useAppSelector(state => selectOrderJobs(state, orderId));
  if (jobs.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('orders.jobs.title')}>
      {jobs.map(job => (
        <JobRow
          key={job.id}
          job={job}
          isSelected={false}
          onPress={() => navigation.navigate('Job', {appointmentId: job.id})}
        />
      ))}
    </SectionCard>
  );
}

/** The latest report of a job that is held up. */
export function JobProblemNotice({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const job = useAppSelector(state => selectOrderJobs(state, orderId).find(({status}) => status === 'problem'));
  if (!job) {
    return null;
  }
  const reason = job.events.filter(({kind}) => kind === 'problem').pop()?.text;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={t('orders.jobs.problem', {reason})}
      action={
        <Button
          variant="link"
          label={t('orders.jobs.open')}
          onPress={() => navigation.navigate('Job', {appointmentId: job.id})}
        />
      }
    />
  );
}
