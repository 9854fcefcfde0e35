import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { NoteRef } from '@/domain/notes/selectNotes';

type ClubParams = { clubId: string };

export type ClubTabParams = {
  Now: ClubParams;
  Proposals: ClubParams;
  Meetings: ClubParams;
  History: ClubParams;
};

export type RootStackParams = {
  Clubs: undefined;
  NewClub: undefined;
  AcceptInvitation: { url: string } | undefined;
  ClubHome: ClubParams & Partial<NavigatorScreenParams<ClubTabParams>>;
  EditClub: ClubParams;
  Members: ClubParams;
  Book: ClubParams & { bookId: string };
  BookForm: ClubParams & { bookId?: string; isPastRead?: boolean };
  StartPoll: ClubParams & { bookId?: string };
  Poll: ClubParams & { pollId: string };
  Meeting: ClubParams & { meetingId: string; isReadOnly?: boolean };
  MeetingForm: ClubParams & { meetingId?: string };
  NoteForm: ClubParams & { bookId: string; note?: NoteRef };
  PromptForm: ClubParams & { bookId: string; promptId?: string };
};

export type RouteProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type TabProps<Name extends keyof ClubTabParams> = BottomTabScreenProps<ClubTabParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
