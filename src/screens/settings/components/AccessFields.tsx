import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ROLES} from '../../../../server/src/domain/permissions';
import {ChipGroup} from '../../../components/Chips';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {selectLocations} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Access} from '../schemas';

interface AccessFieldsProps {
  value: Access;
  onChange(value: Access): void;
  error?: string;
}

/** A role and its locations. An Admin has every location. */
export function AccessFields({value, onChange, error}: AccessFieldsProps) {
  const {t} = useTranslation();
  const locations = useAppSelector(selectLocations);
  const {role, locationIds} = value;

  function changeRole(newRole: Access['role']): void {
    const needsLocation = newRole === 'admin' && locationIds.length === 0;
    onChange({role: newRole, locationIds: needsLocation ? locations.map(location => location.id) : locationIds});
  }

  function setAssigned(locationId: string, isAssigned: boolean): void {
    onChange({
      role,
      locationIds: isAssigned ? [...locationIds, locationId] : locationIds.filter(id => id !== locationId),
    });
  }

  return (
    <>
      <View>
        <Text variant="strong">{t('staff.role')}</Text>
        <ChipGroup
          isWrapped
          options={ROLES.map(option => ({value: option, label: t(`common.roles.${option}`)}))}
          value={role}
          onChange={changeRole}
        />
        <Text variant="caption">{t(`staff.roleHints.${role}`)}</Text>
      </View>
      {role !== 'admin' && locations.length > 1 && (
        <View className="gap-1.5">
          <Text variant="strong">{t('staff.worksAt')}</Text>
          <View className={`rounded-field border ${error ? 'border-danger' : 'border-border'}`}>
            {locations.map(({id, name}, index) => (
              <View key={id} className={`px-3 py-1 ${index === 0 ? '' : 'border-t border-border'}`}>
                <SwitchRow
                  label={name}
                  value={locationIds.includes(id)}
                  onChange={isAssigned => setAssigned(id, isAssigned)}
                />
              </View>
            ))}
          </View>
          {error && (
            <Text role="alert" variant="caption" color="danger">
              {error}
            </Text>
          )}
        </View>
      )}
    </>
  );
}
