import { router } from 'expo-router';

import { ACCESS_DENIAL_MESSAGES } from '../../runtime/AccessPolicy';
import { Button } from '../Button';
import { presentOverlay } from '../overlay/Portal';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../Text';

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
