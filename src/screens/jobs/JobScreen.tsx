import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRecord} from '../../features/records/hooks';
import type {ScreenProps} from '../../navigation/screenDefinition';
import {LoadedContent} from '../shared/LoadedContent';
import {Screen} from '../shared/Screen';
import {JobDetail} from './components/JobDetail';

export function JobScreen({route}: ScreenProps<'Job'>) {
  const {t} = useTranslation();
  const {appointmentId} = route.params;
  const job = useRecord('appointments', appointmentId);
  return (
    <Screen title={job ? t(`jobs.types.${job.type}`) : t('jobs.detailTitle')}>
      <LoadedContent partitionName="appointments">
        <View className="w-full max-w-[760px] flex-1 self-center">
          <JobDetail appointmentId={appointmentId} />
        </View>
      </LoadedContent>
    </Screen>
  );
}
