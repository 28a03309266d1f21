import { Button, ButtonRow } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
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
        <ValueRow label="Tag" value={definition.tagPath} />
        <ValueRow label="Severity" value={ALARM_SEVERITY_LABELS[definition.severity]} />
        {listConditions(definition)
          .reverse()
          .map((condition) =>
            condition.level === 'digital' ? (
              <ValueRow
                key={condition.level}
                label="Active when the tag equals"
                value={String(condition.limit)}
              />
            ) : (
              <ValueRow
                key={condition.level}
                label={LIMIT_LABELS[condition.level]}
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
