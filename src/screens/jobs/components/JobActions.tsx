import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {ConfirmSheet} from '../../../components/Sheet';
import {selectChecklist} from '../../../features/tasks/selectors';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useAppSelector} from '../../../hooks/useStore';
import type {Appointment} from '../../../services/api.generated';
import {TextPromptSheet} from '../../shared/TextPromptSheet';
import {useChangeJobStatus} from '../useChangeJobStatus';

export function JobActions({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const changeStatus = useChangeJobStatus(job.id);
  const problemPrompt = useDisclosure();
  const completion = useDisclosure();
  const openItemCount = useAppSelector(
    state => selectChecklist(state, job.id).filter(task => task.completedAt === null).length,
  );
  if (job.status === 'cancelled') {
    return null;
  }
  // A consultation or a measurement is short, so it is completed in one step.
  const needsStart = job.status === 'problem' || (job.status === 'scheduled' && job.type === 'installation');

  return (
    <View className="flex-row gap-2 pt-2">
      <Button
        isLarge
        variant="secondary"
        icon="alert-outline"
        label={t('jobs.actions.problem')}
        onPress={problemPrompt.open}
        className="grow"
      />
      {needsStart && (
        <Button
          isLarge
          icon="play-outline"
          label={t(job.status === 'problem' ? 'jobs.actions.resume' : 'jobs.actions.start')}
          onPress={() => changeStatus('in_progress')}
          className="grow-[4]"
        />
      )}
      {!needsStart && job.status !== 'done' && (
        <Button
          isLarge
          icon="check"
          label={t('jobs.actions.complete')}
          onPress={completion.open}
          className="grow-[4]"
        />
      )}
      {problemPrompt.isOpen && (
        <TextPromptSheet
          isMultiline
          title={t('jobs.problem.title')}
          label={t('jobs.problem.label')}
          confirmLabel={t('jobs.problem.confirm')}
          suggestions={Object.values(t('jobs.problem.reasons', {returnObjects: true}))}
          onSubmit={reason => changeStatus('problem', reason)}
          onClose={problemPrompt.close}
        />
      )}
      {completion.isOpen && (
        <ConfirmSheet
          title={t('jobs.completion.title')}
          message={t('jobs.completion.message')}
          confirmLabel={t('jobs.actions.complete')}
          onConfirm={async () => (await changeStatus('done')) && completion.close()}
          onClose={completion.close}>
          {openItemCount > 0 && (
            <Notice tone="warning" message={t('jobs.completion.openItems', {count: openItemCount})} />
          )}
          {job.type === 'installation' && !job.signOff && (
            <Notice tone="warning" message={t('jobs.completion.unsigned')} />
          )}
        </ConfirmSheet>
      )}
    </View>
  );
}
