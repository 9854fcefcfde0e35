import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { LockIcon } from '@/components/icons';
import { clubInputSchema } from '@/domain/clubs/clubInput';
import { ClubFields } from '@/features/clubs/ClubFields';
import { FormScreen, useSchemaForm } from '@/features/common/FormScreen';
import type { RouteProps } from '@/navigation/types';
import { createClubId } from '@/state/createId';
import { useActions } from '@/state/RuntimeContext';

export function NewClubScreen({ navigation }: RouteProps<'NewClub'>): ReactElement {
  const { createClub } = useActions();
  const [clubId] = useState(createClubId);
  const form = useSchemaForm(clubInputSchema, { name: '', description: '' });
  return (
    <FormScreen
      title="New club"
      form={form}
      submitLabel="Create club"
      onSubmit={(input) => createClub(clubId, input)}
      onSaved={() => navigation.replace('ClubHome', { clubId })}
    >
      <ClubFields autoFocus />
      <Banner
        icon={LockIcon}
        message="The club is kept in your own cloud account. Only people you invite can see it."
      />
    </FormScreen>
  );
}
