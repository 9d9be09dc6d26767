import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {SectionCard} from '../../../components/Card';
import {IconBox} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import type {IconName} from '../../../device/deviceServices';
import {selectLoadStatus} from '../../../features/records/selectors';
import {usePermission} from '../../../features/session/hooks';
import {selectBusiness} from '../../../features/session/selectors';
import {updateBusiness} from '../../../features/settings/commands';
import {selectSetupProgress, type SetupStep} from '../../../features/settings/selectors';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useAppSelector} from '../../../hooks/useStore';
import type {SettingsSection} from '../SettingsScreen';

const STEPS: {step: SetupStep; icon: IconName; section?: SettingsSection}[] = [
  {step: 'products', icon: 'tray-arrow-down'},
  {step: 'location', icon: 'map-marker-outline', section: 'locations'},
  {step: 'logo', icon: 'palette-outline', section: 'business'},
  {step: 'staff', icon: 'account-plus-outline', section: 'staff'},
];

/** Shown to Admins until every step is done or it is hidden. */
export function SetupChecklistCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const submitCommand = useSubmitCommand();
  const canManage = usePermission('business.manage');
  const business = useAppSelector(selectBusiness);
  const isLoaded = useAppSelector(state => selectLoadStatus(state, 'products') === 'loaded');
  const progress = useAppSelector(selectSetupProgress, shallowEqual);
  const doneCount = STEPS.filter(({step}) => progress[step]).length;
  if (!canManage || !isLoaded || !business || business.isSetupDismissed || doneCount === STEPS.length) {
    return null;
  }
  const hide = () => submitCommand(updateBusiness({id: business.id, fields: {isSetupDismissed: true}, base: {}}));
  return (
    <SectionCard
      title={t('settings.setup.title')}
      action={
        <View className="flex-row items-center gap-3">
          <Badge tone="primary" label={t('settings.setup.progress', {doneCount, stepCount: STEPS.length})} />
          <Button variant="link" label={t('settings.setup.hide')} onPress={hide} />
        </View>
      }>
      {STEPS.map(({step, icon, section}) => (
        <ListRow
          key={step}
          hasChevron
          leading={
            <IconBox name={progress[step] ? 'check' : icon} tone={progress[step] ? 'success' : 'primary'} size={36} />
          }
          title={t(`settings.setup.${step}.title`)}
          subtitle={progress[step] ? t('common.done') : t(`settings.setup.${step}.hint`)}
          onPress={() => (section ? navigation.navigate('SettingsSection', {section}) : navigation.navigate('Import'))}
        />
      ))}
    </SectionCard>
  );
}
