import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/Toast';
import {describeRefusal} from '../../../features/sync/describeRefusal';
import {selectRejectedEntries} from '../../../features/sync/selectors';
import {useAppSelector} from '../../../hooks/useStore';

/** Shows the server's reason when it refuses a queued edit, on any screen but Sync, which lists it. Renders nothing. */
export function RejectionNotifier() {
  const {t} = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const knownEntries = useRef(rejectedEntries);

  useEffect(() => {
    const newEntry = rejectedEntries.find(entry => !knownEntries.current.includes(entry));
    knownEntries.current = rejectedEntries;
    if (newEntry && navigation?.getCurrentRoute()?.name !== 'Sync') {
      showToast(describeRefusal(newEntry.problem, t), {
        tone: 'danger',
        action: {label: t('sync.rejected.review'), onPress: () => navigation?.navigate('Sync')},
      });
    }
  }, [rejectedEntries, navigation, showToast, t]);
  return null;
}
