import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MenuSheet} from '../../../components/MenuSheet';
import {Text} from '../../../components/Text';
import {setBusinessLogo} from '../../../features/settings/commands';
import {useSubmitCommand} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useImageUri} from '../../../hooks/useImageUri';
import {usePhotoPicker} from '../../../hooks/usePhotoPicker';
import type {Business} from '../../../services/api.generated';
import {BUSINESS_COLORS} from '../../../theme/businessPalette';
import {SyncBadge} from '../../shared/SyncBadge';
import {COLOR_NAMES} from '../choices';
import {BrandingSheet} from './BrandingSheet';

function BusinessLogo({business}: {business: Business}) {
  const {t} = useTranslation();
  const uri = useImageUri(business.logoUrl, 'thumbnail');
  return (
    <View
      className={`h-16 w-16 items-center justify-center overflow-hidden rounded-button ${uri ? 'border border-border bg-on-primary' : 'bg-primary'}`}>
      {uri ? (
        <Image source={{uri}} alt={t('settings.business.logo')} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <Text aria-hidden variant="display" color="on-primary">
          {[...business.name][0]}
        </Text>
      )}
    </View>
  );
}

export function BrandingCard({business}: {business: Business}) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const pickLogo = usePhotoPicker(photoPath => setBusinessLogo({businessId: business.id, photoPath}));
  const brandingSheet = useDisclosure();
  const logoMenu = useDisclosure();
  const colorName = COLOR_NAMES.find(name => BUSINESS_COLORS[name] === business.color);
  const removeLogo = () =>
    submitCommand(setBusinessLogo({businessId: business.id, photoPath: null}), t('settings.business.logoRemoved'));
  return (
    <Card className="flex-row flex-wrap items-center gap-4 p-4">
      <View className="grow-[100] basis-64 flex-row items-center gap-4">
        <BusinessLogo business={business} />
        <View className="flex-1 gap-1">
          <Text variant="title" numberOfLines={2}>
            {business.name}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge
              tone="primary"
              icon="palette-outline"
              label={colorName ? t(`settings.colors.${colorName}`) : t('settings.business.customColor')}
            />
            <Badge
              icon="cash"
              label={t(`settings.currencies.${business.currency}`, {defaultValue: business.currency})}
            />
            <SyncBadge recordId={business.id} />
          </View>
        </View>
      </View>
      <View className="grow flex-row gap-2">
        <Button
          variant="secondary"
          icon="image-outline"
          label={t(business.logoUrl ? 'settings.business.changeLogo' : 'settings.business.addLogo')}
          onPress={business.logoUrl ? logoMenu.open : () => pickLogo('library')}
          className="grow"
        />
        <Button label={t('settings.business.edit')} onPress={brandingSheet.open} className="grow" />
      </View>
      {brandingSheet.isOpen && <BrandingSheet business={business} onClose={brandingSheet.close} />}
      {logoMenu.isOpen && (
        <MenuSheet
          title={t('settings.business.logo')}
          onClose={logoMenu.close}
          items={[
            {icon: 'image-outline', label: t('common.photos.library'), onPress: () => pickLogo('library')},
            {
              icon: 'trash-can-outline',
              label: t('settings.business.removeLogo'),
              isDestructive: true,
              onPress: removeLogo,
            },
          ]}
        />
      )}
    </Card>
  );
}
