import { Button, ButtonRow } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { listConditions } from '../../domain/alarms/alarmRules';
import { describeHysteresis } from '../../domain/alarms/describeAlarms';
import { ALARM_SEVERITY_LABELS, LIMIT_LABELS, type AlarmDefinition } from '../../domain/alarms/types';

interface DefinitionDetailProps {
  definition: AlarmDefinition;
  onEdit: () => void;
  onDelete: () => void;
}

export function DefinitionDetail({ definition, onEdit, onDelete }: DefinitionDetailProps) {
  return (
    <>
      <Text variant="sheetTitle">{definition.text}</Text>
      <RowGroup>
        <Row title="Tag" value={definition.tagPath} />
        <Row title="Severity" value={ALARM_SEVERITY_LABELS[definition.severity]} />
        {listConditions(definition)
          .reverse()
          .map((condition) =>
            condition.level === 'digital' ? (
              <Row key={condition.level} title="Active when the tag equals" value={String(condition.limit)} />
            ) : (
              <Row
                key={condition.level}
                title={LIMIT_LABELS[condition.level]}
                value={describeHysteresis(condition)}
              />
            ),
          )}
      </RowGroup>
      <ButtonRow>
        <Button isStretched variant="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
        <Button isStretched variant="primary" icon="create-outline" label="Edit" onPress={onEdit} />
      </ButtonRow>
    </>
  );
}
