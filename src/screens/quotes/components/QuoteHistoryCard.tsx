import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useRecord} from '../../../features/records/hooks';
import {useAction} from '../../../hooks/useAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch} from '../../../hooks/useStore';
import {api, type Quote, type QuoteAtRevision, type QuoteRevision} from '../../../services/api.generated';
import {getFirstName, joinDetails} from '../../../utils/formatters';
import {listHistoryEntries, type HistoryEntry} from '../quoteHistory';
import {QuotePdfSheet} from './QuotePdfSheet';

function HistoryRow({entry: {title, at, icon, tone, revision}, onPress}: {entry: HistoryEntry; onPress?(): void}) {
  const {t} = useTranslation();
  const {formatDayAndTime, formatMoney} = useFormatters();
  const author = useRecord('users', revision?.authorId);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        formatDayAndTime(at),
        author && getFirstName(author.name),
        revision && formatMoney(revision.total),
      )}
      leading={<IconBox name={icon} tone={tone} size={36} />}
      trailing={revision?.isSuperseded && <Badge tone="warning" label={t('quotes.history.superseded')} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}

export function QuoteHistoryCard({quote, onDecline}: {quote: Quote; onDecline?(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction} = useAction();
  const [openedRevision, setOpenedRevision] = useState<QuoteAtRevision>();

  function createOpenHandler(revision: QuoteRevision | undefined): (() => void) | undefined {
    if (!revision || revision.id === quote.revisionId) {
      return undefined;
    }
    const request = api.endpoints.getQuoteRevision.initiate(
      {id: quote.id, revision: String(revision.revision)},
      {subscribe: false},
    );
    return () => runAction(async () => setOpenedRevision(await dispatch(request).unwrap()));
  }

  return (
    <SectionCard
      title={t('quotes.history.title')}
      action={onDecline && <Button variant="link" label={t('quotes.actions.decline')} onPress={onDecline} />}>
      {listHistoryEntries(quote, t).map(entry => (
        <HistoryRow key={entry.key} entry={entry} onPress={createOpenHandler(entry.revision)} />
      ))}
      {openedRevision && <QuotePdfSheet quote={openedRevision} onClose={() => setOpenedRevision(undefined)} />}
    </SectionCard>
  );
}
