import { router } from 'expo-router';

import { getTimestamp } from '../domain/common/EditContext';
import { SAFETY_NOTICE } from '../domain/settings/types';
import { ACCESS_DENIAL_MESSAGES } from '../runtime/AccessPolicy';
import type { AppRuntime } from '../runtime/AppRuntime';
import { Button } from './Button';
import { confirmAction } from './overlay/dialogs';
import { presentOverlay } from './overlay/Portal';
import { Sheet } from './overlay/Sheet';
import { Text } from './Text';

type ActivationChoice = 'activate' | 'alternative' | 'cancel';

/** Explains a licence limit, and opens the licence screen if the user chooses to activate. */
export async function offerActivation(
  denial: 'projectLimit' | 'networkLicence',
  alternative?: { label: string; message: string },
): Promise<ActivationChoice> {
  const choice = await presentOverlay<ActivationChoice>((close) => (
    <Sheet
      title="Licence needed"
      onClose={() => close('cancel')}
      footer={
        <>
          {alternative && (
            <Button variant="danger" label={alternative.label} onPress={() => close('alternative')} />
          )}
          <Button variant="primary" label="Activate a licence" onPress={() => close('activate')} />
        </>
      }
    >
      <Text color="secondary">{ACCESS_DENIAL_MESSAGES[denial]}</Text>
      {alternative && <Text color="secondary">{alternative.message}</Text>}
    </Sheet>
  ));
  if (choice === 'activate') router.push('/licence');
  return choice;
}

/**
 * Call before an action that uses the network. Leads to activation or asks for the safety notice as needed, and
 * resolves with true if `getSocketFactory` will succeed.
 */
export async function requestNetworkAccess({
  accessPolicy,
  settings,
  context,
}: AppRuntime): Promise<boolean> {
  const denial = accessPolicy.getNetworkDenial();
  if (denial === undefined) return true;
  if (denial !== 'safetyNotice') {
    await offerActivation(denial);
    return false;
  }
  const isAccepted = await confirmAction({
    title: 'Safety notice',
    message: SAFETY_NOTICE,
    confirmLabel: 'I understand',
  });
  if (isAccepted) settings.updateSettings({ safetyNoticeAcceptedAt: getTimestamp(context) });
  return isAccepted;
}
