import { getErrorMessage } from '../../domain/common/format';
import { Button, ButtonRow } from '../Button';
import { RowGroup } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { Text } from '../Text';
import { presentOverlay } from './Portal';
import { Sheet } from './Sheet';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  return presentOverlay((close) => (
    <Sheet
      title={title}
      onClose={() => close(false)}
      footer={
        <ButtonRow>
          <Button isStretched label={cancelLabel} onPress={() => close(false)} />
          <Button
            isStretched
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
        </ButtonRow>
      }
    >
      {isDestructive ? (
        <Notice tone="warning" icon="shield-outline" title={message} />
      ) : (
        <Text color="secondary">{message}</Text>
      )}
    </Sheet>
  ));
}

export function showMessage(title: string, message: string): Promise<void> {
  return presentOverlay((close) => (
    <Sheet title={title} onClose={close} footer={<Button variant="primary" label="OK" onPress={close} />}>
      <Text color="secondary">{message}</Text>
    </Sheet>
  ));
}

/** Runs a user action and shows any failure under `failureTitle`. Resolves with undefined after a failure. */
export async function runAction<Result>(
  failureTitle: string,
  action: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    await showMessage(failureTitle, getErrorMessage(error));
    return undefined;
  }
}

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  onSelect: () => unknown;
}

/** Shows a sheet of actions or choices. `false` entries are omitted. A failed `onSelect` is shown to the user. */
export function showMenu(title: string, items: readonly (MenuItem | false)[]): void {
  void presentOverlay((close) => (
    <Sheet title={title} onClose={close}>
      <RowGroup>
        {items.map(
          (item, index) =>
            item && (
              <Row
                key={index}
                title={item.label}
                accessibilityLabel={item.label}
                subtitle={item.description}
                icon={item.icon}
                color={item.isDestructive ? 'error' : undefined}
                disabled={item.disabled}
                isSelected={item.isSelected}
                trailing={item.isSelected && <Icon name="checkmark" />}
                onPress={() => {
                  close();
                  void runAction(`${item.label} failed`, item.onSelect);
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  ));
}
