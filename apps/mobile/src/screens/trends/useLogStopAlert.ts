import { useEffect } from 'react';

import { showMessage } from '../../components/overlay/dialogs';
import { useSession } from '../../hooks/useSession';

/** Reports a log that stopped without a request. The Trends view stays mounted, so this works on every tab. */
export function useLogStopAlert(): void {
  const { trends } = useSession();
  useEffect(
    () =>
      trends.state.subscribe(({ stopMessage }) => {
        if (stopMessage === undefined) return;
        trends.dismissStopMessage();
        void showMessage('The trend log stopped', stopMessage);
      }),
    [trends],
  );
}
