import { GroupedList } from '../../../../components/list/GroupedList';
import { Icon } from '../../../../components/Icon';
import { Sheet } from '../../../../components/overlay/Sheet';
import { Row } from '../../../../components/Row';
import { formatCount } from '../../../../domain/common/format';
import type { EditorProps } from '../SchemaEditor';
import { useWarnings } from '../useWarnings';

export function WarningsSheet({ editor }: EditorProps) {
  const warnings = useWarnings(editor);
  const showItems = (itemIds: string[]) => {
    editor.closeSheet();
    editor.selectItems(itemIds.slice(0, 1));
    editor.revealItems(itemIds);
  };
  return (
    <Sheet title={formatCount(warnings.length, 'warning')} layout="fill" onClose={() => editor.closeSheet()}>
      <GroupedList
        data={warnings}
        keyExtractor={(_, index) => String(index)}
        renderRow={({ message, itemIds }) => (
          <Row
            hasChevron
            leading={<Icon name="warning-outline" color="warning" />}
            title={message}
            accessibilityLabel={message}
            onPress={() => showItems(itemIds)}
          />
        )}
      />
    </Sheet>
  );
}
