import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatLocalDate} from '../../../../server/src/domain/wallClock';
import {Card, SectionCard} from '../../../components/Card';
import type {EmptyStateProps} from '../../../components/EmptyState';
import {useToday} from '../../../hooks/useToday';
import {joinDetails} from '../../../utils/formatters';
import {RecordList} from '../../shared/RecordList';
import type {CalendarColumn} from '../useCalendarColumns';
import {AgendaRow} from './AgendaRow';
import {DeviceCalendarSwitch} from './DeviceCalendarSwitch';

export function Agenda({columns, emptyState}: {columns: CalendarColumn[]; emptyState: EmptyStateProps}) {
  const {t} = useTranslation();
  const today = useToday();
  const bookedColumns = columns.filter(column => column.appointments.length > 0);
  const todayIndex = bookedColumns.findIndex(column => column.date >= today);
  const formatTitle = ({assigneeIds, title, date}: CalendarColumn) =>
    assigneeIds ? title : joinDetails(date === today && t('common.today'), formatLocalDate(date, 'EEEE, MMM d'));
  const deviceCalendarCard = (
    <Card className="mb-4 px-4 py-1">
      <DeviceCalendarSwitch />
    </Card>
  );

  return (
    <View className="flex-1">
      <RecordList
        // Each period opens at today, or else at its first day.
        key={`${columns[0]?.id} ${columns[0]?.date} ${columns.length}`}
        initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
        partitionName="appointments"
        data={bookedColumns}
        emptyState={emptyState}
        ListFooterComponent={deviceCalendarCard}
        renderItem={({item: column}) => (
          <SectionCard title={formatTitle(column)} className="mb-4">
            {column.appointments.map(appointment => (
              <AgendaRow key={appointment.id} appointment={appointment} date={column.date} />
            ))}
          </SectionCard>
        )}
      />
      {bookedColumns.length === 0 && deviceCalendarCard}
    </View>
  );
}
