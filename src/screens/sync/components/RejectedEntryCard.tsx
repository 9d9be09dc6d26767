import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {listFieldConflicts} from '../../../features/sync/corrections';
import {describeRefusal} from '../../../features/sync/describeRefusal';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {useEntryDescription} from '../useEntryDescription';
import {ConflictChoice, useEditorName} from './ConflictChoice';
import {RefusalActions} from './RefusalActions';

export function RejectedEntryCard({entry}: {entry: OutboxEntry}) {
  const {t} = useTranslation();
  const {title} = useEntryDescription(entry);
  const conflicts = listFieldConflicts(entry);
  const editorName = useEditorName(conflicts);
  const reason =
    conflicts.length > 0
      ? t('sync.conflict.reason', {name: editorName ?? t('sync.conflict.someone')})
      : describeRefusal(entry.problem, t);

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
