import { useState } from 'react';

import { Button } from '../Button';
import { ConnectionSheet } from './ConnectionSheet';

/** Opens the connection sheet from an empty state. */
export function ConnectButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="primary" icon="flash" label="Connect" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ConnectionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
