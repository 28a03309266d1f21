import { getTimestamp } from '../../domain/common/EditContext';
import { SAFETY_NOTICE } from '../../domain/settings/types';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { offerActivation } from './offerActivation';
import { confirmAction } from '../overlay/dialogs';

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
