import { useStore } from 'zustand';

import { Button, ButtonRow } from '../../components/Button';
import { RowGroup, Section } from '../../components/Card';
import { confirmAction, runAction, showMessage } from '../../components/overlay/dialogs';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { formatDate, formatDateTime, truncateText } from '../../domain/common/format';
import { useRuntime } from '../../hooks/useRuntime';
import { ProjectUsageList } from './ProjectUsageList';

const MAX_TITLE_LENGTH = 120;

export function StorageScreen() {
  const runtime = useRuntime();
  const { appVersion } = runtime.services.system;
  const entries = useStore(runtime.crashLog.state, (state) => state.entries);

  const shareLog = () => {
    const text = [
      `Ferrule ${appVersion}`,
      ...entries.map(({ at, message, stack }) => `${at} ${message}\n${stack}`),
    ].join('\n\n');
    const fileName = `Ferrule crash log ${formatDate(runtime.context.getTimeMs())}.txt`;
    return runAction('The crash log could not be shared', () =>
      runtime.shareContent(fileName, text, 'text/plain'),
    );
  };
  const clearLog = async () => {
    const isConfirmed = await confirmAction({
      title: 'Clear the crash log?',
      message: 'Its entries are deleted. Your projects are not affected.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction('The crash log could not be cleared', () => runtime.crashLog.clearEntries());
  };

  return (
    <Screen title="Storage & Log" backHref="/settings">
      <RowGroup>
        <Row title="App version" value={appVersion} />
      </RowGroup>
      <ProjectUsageList />
      <Section title="Crash log" footnote="The log stays on this device unless you share it.">
        <RowGroup>
          {entries.length === 0 && <Row icon="checkmark-circle-outline" title="No crashes recorded" />}
          {entries.map(({ id, at, message, stack }) => (
            <Row
              key={id}
              hasChevron
              title={truncateText(message, MAX_TITLE_LENGTH)}
              subtitle={formatDateTime(at)}
              onPress={() => showMessage(formatDateTime(at), `${message}\n\n${stack}`)}
            />
          ))}
        </RowGroup>
        {entries.length > 0 && (
          <ButtonRow>
            <Button isStretched variant="danger" icon="trash-outline" label="Clear" onPress={clearLog} />
            <Button isStretched icon="share-outline" label="Share" onPress={shareLog} />
          </ButtonRow>
        )}
      </Section>
    </Screen>
  );
}
