import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {COMMAND_DEFINITIONS} from '../../../features/records/selectors';
import {listEditableFields, listFieldConflicts, rebuildCommand} from '../../../features/sync/corrections';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {describeError} from '../../../locales/describeError';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {useEntryDescription} from '../useEntryDescription';
import {ConflictChoice, useEditorName} from './ConflictChoice';
import {DiscardEntrySheet} from './DiscardEntrySheet';
import {EditEntrySheet} from './EditEntrySheet';

function RefusalActions({entry}: {entry: OutboxEntry}) {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const {runAction} = useAction();
  const editSheet = useDisclosure();
  const discardSheet = useDisclosure();
  const definition = COMMAND_DEFINITIONS.get(entry.type);
  const confirmation = definition?.getConfirmation?.(entry.payload, entry.problem?.code ?? '', t);
  const isEditable = definition !== undefined && !confirmation && listEditableFields(entry).length > 0;
  const retryEntry = () =>
    runAction(() => engine.retryEntry(entry, confirmation && rebuildCommand(entry, confirmation.payload)));

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="tinted" label={confirmation?.label ?? t('common.retry')} onPress={retryEntry} className="grow" />
      {isEditable && <Button variant="secondary" label={t('common.edit')} onPress={editSheet.open} className="grow" />}
      <Button variant="secondary" label={t('sync.discard.action')} onPress={discardSheet.open} className="grow" />
      {editSheet.isOpen && <EditEntrySheet entry={entry} onClose={editSheet.close} />}
      {discardSheet.isOpen && <DiscardEntrySheet entry={entry} onClose={discardSheet.close} />}
    </View>
  );
}

export function RejectedEntryCard({entry}: {entry: OutboxEntry}) {
  const {t} = useTranslation();
  const {title} = useEntryDescription(entry);
  const conflicts = listFieldConflicts(entry);
  const editorName = useEditorName(conflicts);
  const reason =
    conflicts.length > 0
      ? t('sync.conflict.reason', {name: editorName ?? t('sync.conflict.someone')})
      : describeError(entry.problem, t);

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconBox name="alert-circle-outline" tone="danger" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{reason}</Text>
        </View>
      </View>
      {conflicts.length > 0 ? <ConflictChoice entry={entry} conflicts={conflicts} /> : <RefusalActions entry={entry} />}
    </Card>
  );
}
