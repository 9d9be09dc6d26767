import {useTranslation} from 'react-i18next';
import {Avatar} from '../components/Avatar';
import {Card} from '../components/Card';
import {IconBox} from '../components/Icon';
import {ListRow} from '../components/ListRow';
import {Sheet} from '../components/Sheet';
import {selectBusiness, selectCurrentUser} from '../features/session/selectors';
import {useAppSelector} from '../hooks/useStore';
import {SignOutButton} from '../screens/shared/SignOutButton';
import {joinDetails} from '../utils/formatters';
import type {TabDefinition} from './screenDefinition';

interface AccountSheetProps {
  /** The tabs that do not fit in the tab bar. */
  tabs: TabDefinition[];
  onOpenTab(tab: TabDefinition): void;
  onOpenScreen(screenName: 'Profile'): void;
  onClose(): void;
}

export function AccountSheet({tabs, onOpenTab, onOpenScreen, onClose}: AccountSheetProps) {
  const {t} = useTranslation();
  const user = useAppSelector(selectCurrentUser);
  const business = useAppSelector(selectBusiness);
  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={business?.name ?? t('navigation.account')} onClose={onClose}>
      <Card>
        <ListRow
          isFirst
          hasChevron
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={joinDetails(t(`common.roles.${user.role}`), user.email)}
          onPress={closeThen(() => onOpenScreen('Profile'))}
        />
        {tabs.map(tab => (
          <ListRow
            key={tab.name}
            hasChevron
            leading={<IconBox name={tab.icon} size={36} />}
            title={t(`navigation.tabs.${tab.name}`)}
            onPress={closeThen(() => onOpenTab(tab))}
          />
        ))}
      </Card>
      <SignOutButton />
    </Sheet>
  );
}
