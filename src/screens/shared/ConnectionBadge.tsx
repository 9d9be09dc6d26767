import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {useAppSelector} from '../../hooks/useStore';

const APPEARANCES = {
  connecting: {tone: 'neutral', icon: 'sync'},
  online: {tone: 'success', icon: 'circle-medium'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
} as const;

export function ConnectionBadge() {
  const {t} = useTranslation();
  const connection = useAppSelector(state => state.syncStatus.connection);
  return <Badge label={t(`sync.connection.${connection}`)} {...APPEARANCES[connection]} />;
}
