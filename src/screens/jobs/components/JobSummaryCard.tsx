import {useTranslation} from 'react-i18next';
import {Linking, Platform, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/Toast';
import {useRecords} from '../../../features/records/hooks';
import {usePermission} from '../../../features/session/hooks';
import type {Appointment} from '../../../services/api.generated';
import {joinDetails} from '../../../utils/formatters';
import {useScheduleFormatters} from '../useScheduleFormatters';
import {JobBadges} from './JobBadges';
import {OfficeMenu} from './OfficeMenu';

/** Both are universal links, which open the device's maps app. */
function buildDirectionsUrl(address: string): string {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

export function JobSummaryCard({job}: {job: Appointment}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {formatSchedule} = useScheduleFormatters(job.locationId);
  const canSchedule = usePermission('schedule.manage');
  const assigneeNames = useRecords('users')
    .filter(user => job.assigneeIds.includes(user.id))
    .map(user => user.name);
  const phoneDigits = job.customerPhone?.replace(/[^\d+]/g, '');
  const openUrl = (url: string) => Linking.openURL(url).catch(() => showToast(t('jobs.linkFailed'), {tone: 'warning'}));

  return (
    <Card className="gap-1.5 p-4">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" className="shrink grow">
          {formatSchedule(job)}
        </Text>
        <JobBadges appointment={job} />
      </View>
      <Text role="heading" variant="title">
        {job.customerName}
      </Text>
      <Text selectable color="secondary">
        {joinDetails(job.address, job.customerPhone)}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="account-multiple-outline" size={16} color="secondary" />
        <Text variant="caption" className="flex-1">
          {joinDetails(assigneeNames.join(', ') || t('jobs.unassigned'), job.orderNumber)}
        </Text>
      </View>
      <View className="mt-1.5 flex-row gap-2">
        {job.address !== '' && (
          <Button
            variant="tinted"
            icon="navigation-variant-outline"
            label={t('jobs.directions')}
            onPress={() => openUrl(buildDirectionsUrl(job.address))}
            className="flex-1"
          />
        )}
        {phoneDigits ? (
          <Button
            variant="tinted"
            icon="phone-outline"
            label={t('jobs.call')}
            onPress={() => openUrl(`tel:${phoneDigits}`)}
            className="flex-1"
          />
        ) : null}
        {canSchedule && <OfficeMenu job={job} />}
      </View>
    </Card>
  );
}
