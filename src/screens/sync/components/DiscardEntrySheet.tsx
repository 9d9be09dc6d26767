import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {removeCart} from '../../../features/cart/storage';
import {selectDiscardImpact} from '../../../features/sync/selectors';
import {useRunAction} from '../../../hooks/useAction';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {OutboxEntry} from '../../../sync/outboxEntry';
import {useEntryDescription} from '../useEntryDescription';
import {QueuedEntryRow} from './QueuedEntryRow';

function EntryGroup({title, entries}: {title: string; entries: readonly OutboxEntry[]}) {
  return entries.length === 0 ? null : (
    <View className="gap-2">
      <Text variant="strong">{title}</Text>
      <Card>
        {entries.map((entry, index) => (
          <QueuedEntryRow key={entry.id} entry={entry} isFirst={index === 0} hasBadge={false} />
        ))}
      </Card>
    </View>
  );
}

export function DiscardEntrySheet({entry, onClose}: {entry: OutboxEntry; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {engine} = useWorkspace();
  const runAction = useRunAction();
  const {title} = useEntryDescription(entry);
  const {discardedEntries, releasedEntries} = useAppSelector(state => selectDiscardImpact(state, entry));

  async function discardEntries(): Promise<void> {
    await engine.discardEntries([entry, ...discardedEntries]);
    // A cart that corrects the entry has its id.
    await dispatch(removeCart(entry.id));
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('sync.discard.title')}
      message={t('sync.discard.message', {title})}
      confirmLabel={t('sync.discard.confirm', {count: discardedEntries.length + 1})}
      onConfirm={() => runAction(discardEntries)}
      onClose={onClose}>
      <EntryGroup title={t('sync.discard.dependents', {count: discardedEntries.length})} entries={discardedEntries} />
      <EntryGroup title={t('sync.discard.released', {count: releasedEntries.length})} entries={releasedEntries} />
    </ConfirmSheet>
  );
}
