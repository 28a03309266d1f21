import { GroupedList } from '../../components/GroupedList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useProjectState } from '../../hooks/useSession';

export function SchemaListScreen() {
  const schemas = useProjectState((state) => state.schemas);
  return (
    <Screen title="Schemas" layout="fill">
      <GroupedList
        data={schemas}
        keyExtractor={({ id }) => id}
        renderRow={({ name }) => <Row title={name} />}
      />
    </Screen>
  );
}
