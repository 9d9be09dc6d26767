import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as createId} from 'uuid';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {addJobNote} from '../../../features/appointments/commands';
import {useRecord} from '../../../features/records/hooks';
import {usePermission} from '../../../features/session/hooks';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {Appointment, JobEvent} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {SyncBadge} from '../../shared/SyncBadge';
import {TextPromptSheet} from '../../shared/TextPromptSheet';
import {useScheduleFormatters} from '../useScheduleFormatters';
import {JobPhotos} from './JobPhotos';

function JobEventRow({event, locationId}: {event: JobEvent; locationId: string}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useScheduleFormatters(locationId);
  const author = useRecord('users', event.by);
  return (
    <View className="flex-row items-start gap-3 border-t border-border px-4 py-3">
      <View className="flex-1 gap-0.5">
        {event.kind !== 'note' && (
          <Text variant="strong" color={event.kind === 'problem' ? 'danger' : 'foreground'}>
            {t(`jobs.events.${event.kind}`)}
          </Text>
        )}
        {event.text !== '' && <Text selectable>{event.text}</Text>}
        <Text variant="caption">{joinDetails(author?.name, formatDayAndTime(event.at))}</Text>
      </View>
      <SyncBadge recordId={event.id} />
    </View>
  );
}

export function JobLogCard({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const canSchedule = usePermission('schedule.manage');
  const notePrompt = useDisclosure();
  return (
    <SectionCard
      title={t('jobs.log.title')}
      action={<Button variant="link" label={t('jobs.log.addNote')} onPress={notePrompt.open} />}>
      <JobPhotos job={job} />
      {[...job.events].reverse().map(event => (
        <JobEventRow key={event.id} event={event} locationId={job.locationId} />
      ))}
      {notePrompt.isOpen && (
        <TextPromptSheet
          isMultiline
          title={t('jobs.log.addNote')}
          label={t(canSchedule ? 'jobs.log.officeNoteLabel' : 'jobs.log.noteLabel')}
          confirmLabel={t('common.save')}
          onSubmit={text =>
            submitCommand(addJobNote({id: createId(), appointmentId: job.id, text}), t('jobs.log.noteSaved'))
          }
          onClose={notePrompt.close}
        />
      )}
    </SectionCard>
  );
}
