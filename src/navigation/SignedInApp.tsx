import {Provider} from 'react-redux';
import {FormattersProvider} from '../context/FormattersContext';
import {WorkspaceContext} from '../context/WorkspaceContext';
import {useOpenedWorkspace} from '../hooks/useOpenedWorkspace';
import {AppointmentServices} from '../screens/calendar/components/AppointmentServices';
import {NotificationServices} from '../screens/notifications/components/NotificationServices';
import {AccountLinkPrompt} from '../screens/account/components/AccountLinkPrompt';
import {BusinessColorEffect} from '../screens/settings/components/BusinessColorEffect';
import {LaunchScreen} from '../screens/shared/LaunchScreen';
import {RejectionNotifier} from '../screens/sync/components/RejectionNotifier';
import type {Session} from '../services/sessionManager';
import {MainTabs} from './MainTabs';
import {RecordLinkListener} from './RecordLinkListener';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

export function SignedInApp({session}: {session: Session}) {
  const {workspace, retry} = useOpenedWorkspace(session);
  if (!workspace) {
    return <LaunchScreen onRetry={retry} />;
  }
  return (
    <WorkspaceContext.Provider value={workspace}>
      <Provider store={workspace.store}>
        <FormattersProvider>
          <ThemedNavigationContainer>
            <AppointmentServices>
              <MainTabs />
              <RejectionNotifier />
            </AppointmentServices>
            <NotificationServices />
            <RecordLinkListener />
            <AccountLinkPrompt />
            <BusinessColorEffect />
          </ThemedNavigationContainer>
        </FormattersProvider>
      </Provider>
    </WorkspaceContext.Provider>
  );
}
