import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {updateBusiness, type BusinessFields} from '../../features/settings/commands';
import {useSubmitCommand} from '../../hooks/useAction';
import type {Business} from '../../services/api.generated';
import {createFieldUpdate} from '../../sync/fieldUpdate';

/** Returns a function that queues the fields that differ from those at mount, then calls `onSaved`. */
export function useSaveBusiness(business: Business, onSaved: () => void) {
  const {t} = useTranslation();
  const submitCommand = useSubmitCommand();
  const [original] = useState(business);
  return async (fields: Partial<BusinessFields>) => {
    const update = createFieldUpdate(original, fields);
    if (!update || (await submitCommand(updateBusiness(update), t('settings.saved')))) {
      onSaved();
    }
  };
}
