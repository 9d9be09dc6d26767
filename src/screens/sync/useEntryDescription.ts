import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {IconName} from '../../device/deviceServices';
import {COMMAND_DEFINITIONS, createRecordReader} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/useStore';
import type {OutboxEntry} from '../../sync/outboxEntry';

export function useEntryDescription({type, payload}: OutboxEntry): {icon: IconName; title: string} {
  const {t} = useTranslation();
  const description = useAppSelector(
    state => COMMAND_DEFINITIONS.get(type)?.describe(payload, createRecordReader(state), t),
    shallowEqual,
  );
  return description ?? {icon: 'pencil-outline', title: t('sync.unknownChange')};
}
