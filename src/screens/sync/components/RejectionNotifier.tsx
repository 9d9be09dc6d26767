import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/Toast';
import {selectRejectedEntries} from '../../../features/sync/selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {describeError} from '../../../locales/describeError';

/** Shows the server's reason when it refuses a queued edit, on whichever screen is open. Renders nothing. */
export function RejectionNotifier() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const knownEntries = useRef(rejectedEntries);

  useEffect(() => {
    const newEntry = rejectedEntries.find(entry => !knownEntries.current.includes(entry));
    knownEntries.current = rejectedEntries;
    if (newEntry) {
      showToast(describeError(newEntry.problem, t), {
        tone: 'danger',
        action: {label: t('sync.rejected.review'), onPress: () => navigation.navigate('Sync')},
      });
    }
  }, [rejectedEntries, navigation, showToast, t]);
  return null;
}
