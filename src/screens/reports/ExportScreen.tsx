import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {ExportName} from '../../../server/src/domain/exports';
import {SectionCard} from '../../components/Card';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import type {IconName} from '../../device/deviceServices';
import {selectIsOffline} from '../../features/records/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {Screen} from '../shared/Screen';
import {CloseMonthRow} from './components/CloseMonthRow';
import {ExportButton} from './components/ExportButton';
import {FilterBar} from './components/FilterBar';
import {useReportFilters, type ReportQuery} from './useReportFilters';

const ICONS: Record<ExportName, IconName> = {
  products: 'view-grid-outline',
  stock: 'warehouse',
  customers: 'account-multiple-outline',
  invoices: 'file-document-outline',
  payments: 'credit-card-outline',
};

function ExportRow({name, query, hasPeriod = false}: {name: ExportName; query: ReportQuery; hasPeriod?: boolean}) {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const title = t(`reports.export.${name}.title`);
  return (
    <View role="group" aria-label={title}>
      <ListRow
        title={title}
        subtitle={t(`reports.export.${name}.hint`)}
        leading={!isPhone && <IconBox name={ICONS[name]} />}
        trailing={<ExportButton url={`/exports/${name}`} params={query} title={title} hasPeriod={hasPeriod} />}
      />
    </View>
  );
}

export function ExportScreen() {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const filters = useReportFilters('lastMonth');
  const allLocationsQuery = {...filters.query, locationId: undefined};

  return (
    <Screen title={t('reports.export.title')}>
      <ScrollView contentContainerClassName="w-full max-w-[820px] gap-4 self-center">
        {isOffline && <Notice icon="cloud-off-outline" message={t('reports.export.offline')} />}
        <SectionCard title={t('reports.export.accounting')}>
          <View className="px-4 pb-3">
            <FilterBar filters={filters} hasPeriod />
          </View>
          <ExportRow name="invoices" query={filters.query} hasPeriod />
          <ExportRow name="payments" query={filters.query} hasPeriod />
          <CloseMonthRow />
        </SectionCard>
        <SectionCard title={t('reports.export.lists')}>
          <ExportRow name="products" query={allLocationsQuery} />
          <ExportRow name="stock" query={allLocationsQuery} />
          <ExportRow name="customers" query={allLocationsQuery} />
        </SectionCard>
      </ScrollView>
    </Screen>
  );
}
