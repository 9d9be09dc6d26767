import {formatInTimeZone} from 'date-fns-tz';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, View} from 'react-native';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useCanShowInternal, usePermission} from '../../features/session/hooks';
import {selectCurrentUser, selectTimeZone} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useNow} from '../../hooks/useNow';
import {useRefresh} from '../../hooks/useRefresh';
import {useAppSelector} from '../../hooks/useStore';
import {useOpenTab} from '../../navigation/useOpenTab';
import {getFirstName} from '../../utils/formatters';
import {TodayCard} from '../calendar/components/TodayCard';
import {SetupChecklistCard} from '../settings/components/SetupChecklistCard';
import {Screen} from '../shared/Screen';
import {TasksCard} from '../tasks/components/TasksCard';
import {ArrivalsCard} from './components/ArrivalsCard';
import {LowStockCard} from './components/LowStockCard';
import {SalesTiles} from './components/SalesTiles';
import {WarehouseTiles} from './components/WarehouseTiles';
import {WeeklySalesCard} from './components/WeeklySalesCard';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getDayPart(now: string, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const hour = Number(formatInTimeZone(now, timeZone, 'H'));
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const {t} = useTranslation();
  const {isPhone, hasTwoPanes} = useLayout();
  const openTab = useOpenTab();
  const now = useNow();
  const user = useAppSelector(selectCurrentUser);
  const timeZone = useAppSelector(selectTimeZone);
  const canSell = usePermission('sales.manage');
  const canManageBusiness = usePermission('business.manage');
  const canShowSales = useCanShowInternal('reports.read');
  const refreshProps = useRefresh();

  const greeting = t(`home.greeting.${getDayPart(now, timeZone)}`, {name: getFirstName(user.name)});
  const newSaleButton = canSell && <Button icon="plus" label={t('home.newSale')} onPress={() => openTab('Catalog')} />;
  const figureCards = (
    <>
      {canShowSales && <WeeklySalesCard now={now} />}
      <LowStockCard rowCount={canSell ? 2 : 7} />
    </>
  );
  const agendaCards = (
    <>
      {canSell ? <TodayCard /> : <ArrivalsCard now={now} />}
      <TasksCard />
    </>
  );

  return (
    <Screen title={hasTwoPanes ? greeting : t('navigation.tabs.Home')} actions={hasTwoPanes && newSaleButton}>
      <ScrollView
        contentContainerClassName={isPhone ? 'gap-3 pb-4' : 'gap-4'}
        refreshControl={<RefreshControl {...refreshProps} />}>
        {!hasTwoPanes && (
          <View className="flex-row items-center gap-3">
            <Text variant={isPhone ? 'heading' : 'title'} className="flex-1">
              {greeting}
            </Text>
            {newSaleButton}
          </View>
        )}
        <View className="flex-row flex-wrap gap-3">
          {canSell ? <SalesTiles now={now} /> : <WarehouseTiles now={now} />}
        </View>
        {canManageBusiness && <SetupChecklistCard />}
        {hasTwoPanes ? (
          <View className="flex-row gap-4">
            <View className="flex-[5] gap-4">{figureCards}</View>
            <View className="flex-[4] gap-4">{agendaCards}</View>
          </View>
        ) : (
          <>
            {agendaCards}
            {figureCards}
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
