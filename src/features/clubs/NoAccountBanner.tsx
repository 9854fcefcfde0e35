import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { CloudOffIcon } from '@/components/icons';
import { NO_ACCOUNT_MESSAGE } from '@/state/errorMessages';
import { useActions, useServices } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';

export function NoAccountBanner(): ReactElement {
  const { cloudSync } = useServices();
  const { sync } = useActions();

  async function connectAccount(): Promise<void> {
    await cloudSync.requestConsent?.();
    await sync();
  }

  return (
    <Banner
      tone="warning"
      icon={CloudOffIcon}
      message={NO_ACCOUNT_MESSAGE}
      action={
        cloudSync.requestConsent && {
          label: 'Connect account',
          onPress: () => reportErrors(connectAccount()),
        }
      }
    />
  );
}
