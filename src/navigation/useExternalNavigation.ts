import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSheet } from '@/components/sheet/SheetContext';
import { useAppState, useRuntime } from '@/state/RuntimeContext';
import type { RootStackParams } from './types';

/**
 * Opens the screen for an invitation or a tapped reminder. Screens are pushed over the current one,
 * so that a form in progress keeps its input.
 */
export function useExternalNavigation(
  navigation: NavigationContainerRef<RootStackParams>,
  isNavigationReady: boolean,
): void {
  const { services, store } = useRuntime();
  const sheet = useSheet();
  const isReady = useAppState((state) => isNavigationReady && state.accountStatus !== 'loading');
  const invitationUrl = useAppState((state) => state.receivedInvitationUrl);

  useEffect(() => {
    if (!isReady || invitationUrl === null) return;
    sheet.close();
    navigation.navigate('AcceptInvitation', { url: invitationUrl });
    // Without an account the invitation stays in the store, and reopens after the user signs in.
    if (store.getState().accountStatus === 'ready') store.setState({ receivedInvitationUrl: null });
  }, [isReady, invitationUrl, navigation, sheet, store]);

  useEffect(() => {
    if (!isReady) return;
    return services.reminders.addOpenListener(({ clubId, meetingId }) => {
      sheet.close();
      if (navigation.getCurrentRoute()?.name === 'Clubs')
        navigation.navigate('ClubHome', { clubId });
      navigation.dispatch(StackActions.push('Meeting', { clubId, meetingId }));
    });
  }, [isReady, navigation, services, sheet]);
}
