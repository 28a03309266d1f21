import { pickPhoto } from '../../../../components/media/pickPhoto';
import { showMenu } from '../../../../components/overlay/dialogs';
import { addZone } from '../../../../domain/schema/edits/addItems';
import { useServices } from '../../../../hooks/useRuntime';
import { useSession } from '../../../../hooks/useSession';
import { insertBlock, insertImage } from '../editorActions';
import { ITEM_ICONS } from '../itemPresentation';
import type { EditorProps } from '../SchemaEditor';
import { Toolbar, ToolButton } from '../../../../components/editor/Toolbar';

const PRESET_BLOCKS = [
  { type: 'switch', label: 'Switch', accessibilityLabel: 'Add switch' },
  { type: 'plc', label: 'PLC', accessibilityLabel: 'Add PLC' },
  { type: 'splice', label: 'Splice', accessibilityLabel: 'Add splice box' },
] as const;

export function Palette({ editor }: EditorProps) {
  const services = useServices();
  const { media } = useSession().store;

  const insertZone = () => {
    const { mode, selectedIds } = editor.getState();
    const enclosedIds = mode === 'multiSelect' ? selectedIds : [];
    editor.insertItems((schema, context) => addZone(schema, context, enclosedIds, editor.getViewCentre()));
  };
  const insertPhoto = async () => {
    const photo = await pickPhoto(services);
    if (photo) insertImage(editor, media, photo, 'photo');
  };
  const showImageMenu = () =>
    showMenu('Insert an image', [
      {
        label: 'Photo',
        description: 'From the camera or the library',
        icon: 'camera-outline',
        onSelect: insertPhoto,
      },
      {
        label: 'Clip of the distribution plan',
        icon: 'crop-outline',
        onSelect: () => editor.openSheet({ kind: 'planClip' }),
      },
    ]);

  return (
    <Toolbar label="Palette">
      {PRESET_BLOCKS.map(({ type, ...labels }) => (
        <ToolButton
          key={type}
          icon={ITEM_ICONS[type]}
          {...labels}
          onPress={() => insertBlock(editor, { type })}
        />
      ))}
      <ToolButton
        icon={ITEM_ICONS.custom}
        label="Custom"
        accessibilityLabel="Add custom block"
        onPress={() => editor.openSheet({ kind: 'customBlock' })}
      />
      <ToolButton icon={ITEM_ICONS.zone} label="Zone" accessibilityLabel="Add zone" onPress={insertZone} />
      <ToolButton
        icon={ITEM_ICONS.image}
        label="Image"
        accessibilityLabel="Add image"
        onPress={showImageMenu}
      />
    </Toolbar>
  );
}
