import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {useRecord} from '../../../features/records/hooks';
import {resolveConflicts, type FieldConflict} from '../../../features/sync/corrections';
import {useRunAction} from '../../../hooks/useAction';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {getFirstName} from '../../../utils/formatters';
import {useFieldFormatters} from '../useFieldFormatters';

/** The first name of whoever changed the fields, when it was one user whom this device knows. */
export function useEditorName(conflicts: readonly FieldConflict[]): string | undefined {
  const editorIds = new Set(conflicts.map(conflict => conflict.editorId));
  const editor = useRecord('users', editorIds.size === 1 ? conflicts[0]?.editorId : undefined);
  return editor && getFirstName(editor.name);
}

function ValueBox({label, value}: {label: string; value: string}) {
  return (
    <View className="flex-1 gap-1 rounded-field bg-muted p-3">
      <Text variant="label">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </View>
  );
}

export function ConflictChoice({entry, conflicts}: {entry: OutboxEntry; conflicts: readonly FieldConflict[]}) {
  const {t} = useTranslation();
  const {engine} = useWorkspace();
  const runAction = useRunAction();
  const {formatFieldName, formatFieldValue} = useFieldFormatters();
  const name = useEditorName(conflicts);

  function keepSide(side: 'own' | 'server'): Promise<boolean> {
    const command = resolveConflicts(entry, side);
    return runAction(() => (command ? engine.retryEntry(entry, command) : engine.discardEntries([entry])));
  }

  return (
    <>
      {conflicts.map(({field, ownValue, serverValue}) => (
        <View key={field} className="gap-1.5">
          <Text variant="captionStrong">{formatFieldName(field)}</Text>
          <View className="flex-row gap-2">
            <ValueBox label={t('sync.conflict.yours')} value={formatFieldValue(field, ownValue)} />
            <ValueBox
              label={name ? t('sync.conflict.named', {name}) : t('sync.conflict.theirs')}
              value={formatFieldValue(field, serverValue)}
            />
          </View>
        </View>
      ))}
      <View className="flex-row gap-2">
        <Button
          variant="tinted"
          label={t('sync.conflict.keepMine')}
          onPress={() => keepSide('own')}
          className="flex-1"
        />
        <Button
          variant="secondary"
          label={name ? t('sync.conflict.keepNamed', {name}) : t('sync.conflict.keepTheirs')}
          onPress={() => keepSide('server')}
          className="flex-1"
        />
      </View>
    </>
  );
}
