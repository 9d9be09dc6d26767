import type {TFunction} from 'i18next';
import type {IconName} from '../../device/deviceServices';
import type {Quote, QuoteRevision} from '../../services/api.generated';
import type {Tone} from '../../theme/tones';

export interface HistoryEntry {
  key: string;
  at: string;
  title: string;
  icon: IconName;
  tone: Tone;
  revision?: QuoteRevision;
}

/** Every revision and what happened to the current one, newest first. */
export function listHistoryEntries(quote: Quote, t: TFunction): HistoryEntry[] {
  const {revisions, sentAt, sentChannel, viewedAt, acceptance, decline} = quote;
  const entries = revisions.map((revision): HistoryEntry => ({
    key: revision.id,
    at: revision.createdAt,
    title:
      revisions.length === 1 ? t('quotes.history.created') : t('quotes.history.revised', {revision: revision.revision}),
    icon: 'file-document-edit-outline',
    tone: 'neutral',
    revision,
  }));
  if (sentAt && sentChannel) {
    entries.push({
      key: 'sent',
      at: sentAt,
      title: t(`quotes.history.sent.${sentChannel}`),
      icon: 'send-outline',
      tone: 'info',
    });
  }
  if (viewedAt) {
    entries.push({
      key: 'viewed',
      at: viewedAt,
      title: t('quotes.history.viewed'),
      icon: 'eye-outline',
      tone: 'primary',
    });
  }
  if (acceptance) {
    const title = t('quotes.history.accepted', {name: acceptance.signature.signerName});
    entries.push({key: 'accepted', at: acceptance.at, title, icon: 'check', tone: 'success'});
  }
  if (decline) {
    entries.push({key: 'declined', at: decline.at, title: t('quotes.history.declined'), icon: 'close', tone: 'danger'});
  }
  return entries.sort((left, right) => left.at.localeCompare(right.at)).reverse();
}
