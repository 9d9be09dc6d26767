import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {isSnapshotReport, listPermittedReports, type ReportName} from '../../../server/src/domain/reports';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/Chips';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useCanShowInternal, usePermission} from '../../features/session/hooks';
import {selectCurrentUser} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import {Screen} from '../shared/Screen';
import {FilterBar} from './components/FilterBar';
import {ReportCard} from './components/ReportCard';
import {REPORT_VIEWS} from './reportViews';
import {useReportFilters} from './useReportFilters';

export function ReportsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPhone, hasTwoPanes} = useLayout();
  const {role} = useAppSelector(selectCurrentUser);
  const isAdmin = usePermission('business.manage');
  const canShowCost = useCanShowInternal('margin.read');
  const filters = useReportFilters('twelveWeeks');
  const [selectedName, setSelectedName] = useState<ReportName>();
  const names = listPermittedReports(role).filter(name => canShowCost || !REPORT_VIEWS[name].isInternal);
  const currentName = names.find(name => name === selectedName) ?? 'salesByWeek';
  const ExportDataButton = isPhone ? IconButton : Button;

  return (
    <Screen
      title={t(isAdmin ? 'reports.title' : 'reports.ownTitle')}
      actions={
        isAdmin && (
          <ExportDataButton
            variant="secondary"
            icon="database-export-outline"
            label={t('reports.export.title')}
            onPress={() => navigation.navigate('Export')}
          />
        )
      }>
      <View className={`flex-1 ${hasTwoPanes ? 'flex-row gap-4' : 'gap-1'} ${isPhone ? 'pb-3' : ''}`}>
        {hasTwoPanes ? (
          <Card className="w-72">
            <ScrollView>
              {names.map((name, index) => (
                <ListRow
                  key={name}
                  isFirst={index === 0}
                  isSelected={name === currentName}
                  title={t(`reports.names.${name}`)}
                  leading={<IconBox name={REPORT_VIEWS[name].icon} size={36} />}
                  onPress={() => setSelectedName(name)}
                />
              ))}
            </ScrollView>
          </Card>
        ) : (
          <ChipGroup
            isWrapped={!isPhone}
            options={names.map(name => ({value: name, label: t(`reports.names.${name}`)}))}
            value={currentName}
            onChange={setSelectedName}
          />
        )}
        <View className="flex-1 gap-3">
          <FilterBar filters={filters} hasPeriod={!isSnapshotReport(currentName)} />
          <ReportCard name={currentName} query={filters.query} />
        </View>
      </View>
    </Screen>
  );
}
