import type { ReactElement } from 'react';
import { clubInputSchema } from '@/domain/clubs/clubInput';
import { selectClub } from '@/domain/clubs/selectClub';
import { ClubFields } from '@/features/clubs/ClubFields';
import { FormScreen, useSchemaForm } from '@/features/common/FormScreen';
import type { RouteProps } from '@/navigation/types';
import { useActions, useClubValue } from '@/state/RuntimeContext';

export function EditClubScreen({ route }: RouteProps<'EditClub'>): ReactElement {
  const { clubId } = route.params;
  const { updateClub } = useActions();
  const { name = '', description = '' } = useClubValue(clubId, selectClub) ?? {};
  const form = useSchemaForm(clubInputSchema, { name, description });
  return (
    <FormScreen
      title="Edit club"
      form={form}
      submitLabel="Save changes"
      onSubmit={(input) => updateClub(clubId, input)}
    >
      <ClubFields />
    </FormScreen>
  );
}
