import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectAssignableUsers} from '../../../features/appointments/selectors';
import {useRecords} from '../../../features/records/hooks';
import {useAppSelector} from '../../../hooks/useStore';

interface AssigneeFieldProps {
  locationId: string;
  assigneeIds: string[];
  onChange(assigneeIds: string[]): void;
}

export function AssigneeField({locationId, assigneeIds, onChange}: AssigneeFieldProps) {
  const {t} = useTranslation();
  const [initialIds] = useState(assigneeIds);
  const assignableUsers = useAppSelector(state => selectAssignableUsers(state, locationId));
  // An assignee who has left the location stays listed, so that they can be removed.
  const formerUsers = useRecords('users').filter(
    user => initialIds.includes(user.id) && !assignableUsers.includes(user),
  );

  return (
    <View role="group" aria-label={t('calendar.form.assignees')} className="gap-1.5">
      <Text variant="strong">{t('calendar.form.assignees')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {[...assignableUsers, ...formerUsers].map(({id, name}) => {
          const isAssigned = assigneeIds.includes(id);
          return (
            <Pressable
              key={id}
              role="checkbox"
              aria-label={name}
              aria-checked={isAssigned}
              onPress={() =>
                onChange(isAssigned ? assigneeIds.filter(assigneeId => assigneeId !== id) : [...assigneeIds, id])
              }
              className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border pl-3 pr-4 active:opacity-70 ${isAssigned ? 'border-primary bg-primary-tint' : 'border-border bg-card'}`}>
              <Icon
                name={isAssigned ? 'check-circle' : 'circle-outline'}
                size={18}
                color={isAssigned ? 'primary-text' : 'secondary'}
              />
              <Text variant="chip" color={isAssigned ? 'primary-text' : 'foreground'} className="shrink">
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
