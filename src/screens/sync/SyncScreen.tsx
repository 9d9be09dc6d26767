import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, SectionTitle} from '../../components/Card';
import {selectRejectedEntries, selectUnsentCount} from '../../features/sync/selectors';
import {useAppSelector} from '../../hooks/useStore';
import {Screen} from '../shared/Screen';
import {QueuedEntryRow} from './components/QueuedEntryRow';
import {RejectedEntryCard} from './components/RejectedEntryCard';
import {SyncStatusCard} from './components/SyncStatusCard';

const PAGE_SIZE = 25;

export function SyncScreen() {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isOnline = useAppSelector(state => state.syncStatus.connection === 'online');
  const queuedEntries = useAppSelector(state => state.outbox).filter(entry => entry.status !== 'rejected');
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const isSending = useAppSelector(state => state.syncStatus.sendingEntryIds.length > 0) && isOnline;
  const hasUnsentEntries = useAppSelector(selectUnsentCount) > 0;
  const hasQueue = hasUnsentEntries && queuedEntries.length > 0;

  return (
    <Screen title={t('sync.title')}>
      <ScrollView contentContainerClassName="w-full max-w-[720px] gap-3 self-center pb-4">
        {rejectedEntries.length > 0 && (
          <View>
            <SectionTitle title={t('sync.rejected.title')} />
            <View className="gap-3">
              {rejectedEntries.map(entry => (
                <RejectedEntryCard key={entry.id} entry={entry} />
              ))}
            </View>
          </View>
        )}
        {hasQueue && (
          <View>
            <SectionTitle
              title={t(isSending ? 'sync.queue.sendingTitle' : 'sync.queue.waitingTitle', {
                count: queuedEntries.length,
              })}
            />
            <Card>
              {queuedEntries.slice(0, visibleCount).map((entry, index) => (
                <QueuedEntryRow key={entry.id} entry={entry} isFirst={index === 0} />
              ))}
              {queuedEntries.length > visibleCount && (
                <Button
                  variant="link"
                  label={t('sync.queue.showMore')}
                  onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
              )}
            </Card>
          </View>
        )}
        <SyncStatusCard />
      </ScrollView>
    </Screen>
  );
}
