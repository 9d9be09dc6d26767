import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RowSkeletons} from '../../../components/Skeleton';
import type {IconName} from '../../../device/deviceServices';
import type {LoadStatus} from '../../../features/records/selectors';

interface CardPlaceholderProps {
  loadStatus: LoadStatus;
  icon: IconName;
  title: string;
  hint: string;
  /** The loading state. Defaults to two list rows. */
  skeleton?: ReactNode;
}

/** The loading, unavailable or empty state of a card without content. */
export function CardPlaceholder({loadStatus, icon, title, hint, skeleton}: CardPlaceholderProps) {
  const {t} = useTranslation();

  if (loadStatus === 'loading') {
    return skeleton ?? <RowSkeletons rowCount={2} />;
  }
  return loadStatus === 'unavailable' ? (
    <ListRow
      leading={<IconBox name="cloud-off-outline" tone="warning" />}
      title={t('common.unavailable.title')}
      subtitle={t('common.unavailable.hint')}
    />
  ) : (
    <ListRow leading={<IconBox name={icon} tone="neutral" />} title={title} subtitle={hint} />
  );
}
