import { useState } from 'react';

import { RowGroup, Section } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ConnectButton } from '../../components/live/ConnectButton';
import { LiveScreen } from '../../components/live/LiveScreen';
import { StaleLabel } from '../../components/live/ReadingView';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { ScrollColumn } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { usePrintReport } from '../../components/actions/usePrintReport';
import type { PingResult } from '../../domain/diagnostics/ping';
import { describeDataSource } from '../../domain/project/describeDataSource';
import { useIsLive } from '../../hooks/useConnection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { buildDiagnosticsReport } from '../../reports/diagnosticsReport';
import { ItemRows } from './ItemRows';
import { PingSheet } from './PingSheet';
import { StatisticTiles } from './StatisticTiles';
import { UptimeTagRow } from './UptimeTagRow';
import { useDiagnostics } from './useDiagnostics';

export function DiagnosticsScreen() {
  const isLive = useIsLive();
  const isTablet = useIsTablet();
  const project = useProjectState((state) => state.project);
  const diagnostics = useDiagnostics();
  const { showPrintMenu } = usePrintReport();
  const [isPingOpen, setIsPingOpen] = useState(false);
  const [ping, setPing] = useState<PingResult>();
  const printDiagnostics = () =>
    showPrintMenu('Diagnostics', () =>
      buildDiagnosticsReport({ source: describeDataSource(project), diagnostics, ping }),
    );

  const tools = (
    <RowGroup>
      <Row
        title="Ping a device"
        accessibilityLabel="Ping a device"
        subtitle="The controller or any IP address, also without a connection"
        hasChevron
        onPress={() => setIsPingOpen(true)}
      />
      {diagnostics && !project.useSimulator && <UptimeTagRow />}
    </RowGroup>
  );

  const renderContent = () => {
    if (!diagnostics) {
      return (
        <ScrollColumn>
          {isLive ? (
            <LoadingState label="Reading the controller's status…" />
          ) : (
            <EmptyState
              icon="speedometer-outline"
              title="No diagnostics yet"
              message="Connect to see the controller's status, latency, clock and Ethernet port."
            >
              <ConnectButton />
            </EmptyState>
          )}
          {tools}
        </ScrollColumn>
      );
    }
    const { findings, controller, networkSections } = diagnostics.description;
    const notices = findings.map((finding) => <Notice key={finding.title} {...finding} />);
    const summary = (
      <>
        <StatisticTiles {...diagnostics} />
        {tools}
      </>
    );
    const sections = [controller, ...networkSections].map(({ title, items }) => (
      <Section key={title} title={title}>
        <ItemRows items={items} isStale={diagnostics.isStale} />
      </Section>
    ));
    return isTablet ? (
      <SplitView sidebar={<ScrollColumn>{summary}</ScrollColumn>}>
        <ScrollColumn>
          {notices}
          {sections}
        </ScrollColumn>
      </SplitView>
    ) : (
      <ScrollColumn>
        {notices}
        {summary}
        {sections}
      </ScrollColumn>
    );
  };

  return (
    <LiveScreen
      href="/live/diagnostics"
      layout="fill"
      toolbar={diagnostics?.isStale && <StaleLabel readAtMs={diagnostics.readAtMs} />}
      actions={
        <IconButton
          icon="print-outline"
          label="Print diagnostics"
          disabled={!diagnostics && !ping}
          onPress={printDiagnostics}
        />
      }
    >
      {renderContent()}
      {isPingOpen && <PingSheet result={ping} onResult={setPing} onClose={() => setIsPingOpen(false)} />}
    </LiveScreen>
  );
}
