import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '@/components/FormTextField';
import {
  getNewMeetingInput,
  MEETING_LIMITS,
  meetingInputSchema,
  toMeetingInput,
} from '@/domain/meetings/meetingInput';
import { AgendaField } from '@/features/meetings/AgendaField';
import { BookField, HostField, RemindersField } from '@/features/meetings/MeetingChoiceFields';
import { DateField } from '@/features/common/DateField';
import { DeletedWhileEditingBanner } from '@/features/common/DeletedWhileEditingBanner';
import { FormScreen, useSchemaForm } from '@/features/common/FormScreen';
import type { RouteProps } from '@/navigation/types';
import { createId } from '@/state/createId';
import { useActions, useClubContext, useNow } from '@/state/RuntimeContext';

export function MeetingFormScreen({ route, navigation }: RouteProps<'MeetingForm'>): ReactElement {
  const { clubId, meetingId: editedMeetingId } = route.params;
  const { createMeeting, updateMeeting } = useActions();
  const context = useClubContext(clubId);
  const now = useNow();
  const [meetingId] = useState(() => editedMeetingId ?? createId());
  const meeting = context.records.meeting.get(meetingId);
  const form = useSchemaForm(
    meetingInputSchema,
    meeting ? toMeetingInput(meeting) : getNewMeetingInput(context, now),
  );
  const { field: startsAt } = useController({ control: form.control, name: 'startsAt' });
  const saveMeeting = editedMeetingId ? updateMeeting : createMeeting;

  return (
    <FormScreen
      title={editedMeetingId ? 'Edit meeting' : 'New meeting'}
      form={form}
      submitLabel={editedMeetingId ? 'Save changes' : 'Schedule meeting'}
      onSubmit={(input) => saveMeeting(clubId, meetingId, input)}
      onSaved={() =>
        editedMeetingId ? navigation.goBack() : navigation.replace('Meeting', { clubId, meetingId })
      }
    >
      {editedMeetingId && !meeting && <DeletedWhileEditingBanner noun="meeting" />}
      <DateField
        label="Date and time"
        mode="datetime"
        value={startsAt.value}
        onChange={startsAt.onChange}
        hint={startsAt.value < now ? 'This time has passed.' : undefined}
      />
      <FormTextField
        name="durationMin"
        label="Duration in minutes"
        inputMode="numeric"
        returnKeyType="done"
      />
      <HostField clubId={clubId} />
      <BookField clubId={clubId} />
      <FormTextField
        name="location"
        nextName="link"
        label="Location"
        placeholder="An address, or a place everyone knows"
        isOptional
        limit={MEETING_LIMITS.location}
      />
      <FormTextField
        name="link"
        label="Link"
        placeholder="https://"
        isOptional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <AgendaField />
      <RemindersField />
    </FormScreen>
  );
}
