import { useStore } from 'zustand';

import { Sheet } from '../../../../components/overlay/Sheet';
import { useIsTablet } from '../../../../hooks/useIsTablet';
import { InspectorSheet } from '../inspector/InspectorSheet';
import { ItemList } from '../ItemList';
import type { EditorProps } from '../SchemaEditor';
import { ConnectSheet } from './ConnectSheet';
import { CustomBlockSheet } from './CustomBlockSheet';
import { DeviceCheckSheet } from './DeviceCheckSheet';
import { PlanClipSheet } from './PlanClipSheet';
import { WarningsSheet } from './WarningsSheet';

export function EditorSheets({ editor }: EditorProps) {
  const isTablet = useIsTablet();
  const sheet = useStore(editor.state, (state) => state.sheet);
  switch (sheet?.kind) {
    case 'inspector':
      return isTablet ? null : <InspectorSheet editor={editor} />;
    case 'items':
      return (
        <Sheet title="Find an item" layout="fill" onClose={() => editor.closeSheet()}>
          <ItemList editor={editor} />
        </Sheet>
      );
    case 'connect':
      return <ConnectSheet editor={editor} request={sheet} />;
    case 'customBlock':
      return <CustomBlockSheet editor={editor} />;
    case 'deviceCheck':
      return <DeviceCheckSheet editor={editor} />;
    case 'planClip':
      return <PlanClipSheet editor={editor} />;
    case 'warnings':
      return <WarningsSheet editor={editor} />;
    default:
      return null;
  }
}
