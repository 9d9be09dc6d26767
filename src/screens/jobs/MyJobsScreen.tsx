import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, SectionCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {groupJobs, JOB_GROUP_NAMES} from '../../features/appointments/jobGroups';
import {selectOwnAppointments} from '../../features/appointments/selectors';
import {selectTimeZone} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {EmptyRow} from '../shared/EmptyRow';
import {LoadedContent} from '../shared/LoadedContent';
import {RefreshableScrollView} from '../shared/RefreshableScrollView';
import {Screen} from '../shared/Screen';
import {SplitView} from '../shared/SplitView';
import {TasksCard} from '../tasks/components/TasksCard';
import {JobDetail} from './components/JobDetail';
import {JobRow} from './components/JobRow';

export function MyJobsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  const jobs = useAppSelector(selectOwnAppointments);
  const today = useToday();
  const timeZone = useAppSelector(selectTimeZone);
  const groups = useMemo(() => groupJobs(jobs, today, timeZone), [jobs, today, timeZone]);
  const [selectedId, setSelectedId] = useState<string>();
  const shownId = selectedId ?? (groups.today[0] ?? groups.unfinished[0] ?? groups.upcoming[0])?.id;
  const shownGroupNames = JOB_GROUP_NAMES.filter(
    name => groups[name].length > 0 || (name === 'today' && jobs.length > 0),
  );

  function openJob(appointmentId: string): void {
    setSelectedId(appointmentId);
    if (!hasTwoPanes) {
      navigation.navigate('Job', {appointmentId});
    }
  }

  function renderGroups(names: typeof shownGroupNames) {
    return names.map(name => (
      <SectionCard key={name} title={t(`jobs.groups.${name}`)}>
        {groups[name].map(job => (
          <JobRow
            key={job.id}
            job={job}
            isSelected={hasTwoPanes && job.id === shownId}
            onPress={() => openJob(job.id)}
          />
        ))}
        {groups[name].length === 0 && <EmptyRow message={t('jobs.nothingToday')} />}
      </SectionCard>
    ));
  }

  const laterIndex = shownGroupNames.indexOf('today') + 1;
  const list = (
    <RefreshableScrollView>
      {jobs.length === 0 && (
        <Card>
          <EmptyState icon="hammer-wrench" title={t('jobs.empty.title')} hint={t('jobs.empty.hint')} />
        </Card>
      )}
      {renderGroups(shownGroupNames.slice(0, laterIndex))}
      <TasksCard />
      {renderGroups(shownGroupNames.slice(laterIndex))}
    </RefreshableScrollView>
  );

  return (
    <Screen title={t('jobs.title')}>
      <LoadedContent partitionName="appointments">
        <SplitView list={list} detail={shownId && <JobDetail key={shownId} appointmentId={shownId} />} />
      </LoadedContent>
    </Screen>
  );
}
