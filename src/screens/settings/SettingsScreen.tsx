import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Card} from '../../components/Card';
import {IconBox} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import type {IconName} from '../../device/deviceServices';
import {selectBusiness} from '../../features/session/selectors';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenName, ScreenProps} from '../../navigation/screenDefinition';
import type {Business} from '../../services/api.generated';
import {Screen} from '../shared/Screen';
import {LoadedContent} from '../shared/LoadedContent';
import {UnavailableState} from '../shared/UnavailableState';
import {SplitView} from '../shared/SplitView';
import {BusinessPane} from './components/BusinessPane';
import {LocationsPane} from './components/LocationsPane';
import {StaffPane} from './components/StaffPane';

const SECTIONS = {
  business: {icon: 'storefront-outline', Pane: BusinessPane},
  locations: {icon: 'map-marker-outline', Pane: LocationsPane},
  staff: {icon: 'account-group-outline', Pane: StaffPane},
} satisfies Record<string, {icon: IconName; Pane: ComponentType<{business: Business}>}>;

export type SettingsSection = keyof typeof SECTIONS;

const LINKED_SCREENS = [
  {name: 'Import', icon: 'tray-arrow-down'},
  {name: 'Export', icon: 'tray-arrow-up'},
  {name: 'Connections', icon: 'connection'},
  {name: 'Profile', icon: 'account-circle-outline'},
] satisfies {name: ScreenName; icon: IconName}[];

function SectionContent({section}: {section: SettingsSection}) {
  const business = useAppSelector(selectBusiness);
  const {Pane} = SECTIONS[section];
  return (
    <ScrollView key={section} contentContainerClassName="gap-4 pb-4">
      {business?.wastePresets ? (
        <Pane business={business} />
      ) : (
        <LoadedContent partitionName="businesses">
          <UnavailableState />
        </LoadedContent>
      )}
    </ScrollView>
  );
}

export function SettingsSectionScreen({route}: ScreenProps<'SettingsSection'>) {
  const {t} = useTranslation();
  const {section} = route.params;
  return (
    <Screen title={t(`settings.menu.${section}.title`)}>
      <SectionContent section={section} />
    </Screen>
  );
}

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  const [selectedSection, setSelectedSection] = useState<SettingsSection>('business');

  function openSection(section: SettingsSection): void {
    setSelectedSection(section);
    if (!hasTwoPanes) {
      navigation.navigate('SettingsSection', {section});
    }
  }

  const menu = (
    <ScrollView contentContainerClassName="gap-4 pb-4">
      <Card>
        {(Object.keys(SECTIONS) as SettingsSection[]).map((section, index) => (
          <ListRow
            key={section}
            isFirst={index === 0}
            hasChevron={!hasTwoPanes}
            isSelected={hasTwoPanes && section === selectedSection}
            leading={<IconBox name={SECTIONS[section].icon} />}
            title={t(`settings.menu.${section}.title`)}
            subtitle={t(`settings.menu.${section}.hint`)}
            onPress={() => openSection(section)}
          />
        ))}
      </Card>
      <Card>
        {LINKED_SCREENS.map(({name, icon}, index) => (
          <ListRow
            key={name}
            isFirst={index === 0}
            hasChevron
            leading={<IconBox name={icon} />}
            title={t(`settings.menu.${name}.title`)}
            subtitle={t(`settings.menu.${name}.hint`)}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
          />
        ))}
      </Card>
    </ScrollView>
  );
  return (
    <Screen title={t('navigation.tabs.Settings')}>
      <SplitView list={menu} detail={<SectionContent section={selectedSection} />} />
    </Screen>
  );
}
