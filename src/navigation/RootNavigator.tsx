import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { ClubGate } from '@/features/clubs/ClubGate';
import { AcceptInvitationScreen } from '@/screens/AcceptInvitationScreen';
import { BookFormScreen } from '@/screens/BookFormScreen';
import { BookScreen } from '@/screens/BookScreen';
import { ClubsScreen } from '@/screens/ClubsScreen';
import { EditClubScreen } from '@/screens/EditClubScreen';
import { MeetingFormScreen } from '@/screens/MeetingFormScreen';
import { MeetingScreen } from '@/screens/MeetingScreen';
import { MembersScreen } from '@/screens/MembersScreen';
import { NewClubScreen } from '@/screens/NewClubScreen';
import { NoteFormScreen } from '@/screens/NoteFormScreen';
import { PollScreen } from '@/screens/PollScreen';
import { PromptFormScreen } from '@/screens/PromptFormScreen';
import { StartPollScreen } from '@/screens/StartPollScreen';
import { darkColors, lightColors, useIsDark, type Colors } from '@/theme/colors';
import { ClubTabs } from './ClubTabs';
import type { RootStackParams } from './types';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

function createNavigationTheme(base: Theme, colors: Colors): Theme {
  const { accent: primary, background, surface: card, textPrimary: text, border } = colors;
  return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
}

const lightTheme = createNavigationTheme(DefaultTheme, lightColors);
const darkTheme = createNavigationTheme(DarkTheme, darkColors);

// Forms slide up but are not native modals, which would cover the app's sheets and toasts.
const FORM_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 260,
  gestureEnabled: false,
} as const;

export function RootNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useIsDark() ? darkTheme : lightTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route: { params }, children }) =>
          params && 'clubId' in params ? (
            <ClubGate clubId={params.clubId}>{children}</ClubGate>
          ) : (
            children
          )
        }
      >
        <Stack.Screen name="Clubs" component={ClubsScreen} />
        <Stack.Screen name="ClubHome" component={ClubTabs} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Book" component={BookScreen} />
        <Stack.Screen name="Poll" component={PollScreen} />
        <Stack.Screen name="Meeting" component={MeetingScreen} />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="NewClub" component={NewClubScreen} />
          <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
          <Stack.Screen name="EditClub" component={EditClubScreen} />
          <Stack.Screen name="BookForm" component={BookFormScreen} />
          <Stack.Screen name="StartPoll" component={StartPollScreen} />
          <Stack.Screen name="MeetingForm" component={MeetingFormScreen} />
          <Stack.Screen name="NoteForm" component={NoteFormScreen} />
          <Stack.Screen name="PromptForm" component={PromptFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
