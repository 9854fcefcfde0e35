import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { CircleAlertIcon } from '@/components/icons';
import { useAppNavigation } from '@/navigation/types';

/** Shown above a form whose item was deleted. The form stays, so that its text can be copied. */
export function DeletedWhileEditingBanner({ noun }: { noun: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon={CircleAlertIcon}
      message={`This ${noun} was deleted while you were editing, so your changes can't be saved.`}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
