import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { RowGroup, Section } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatByteSize } from '../../domain/common/format';
import { useRuntime } from '../../hooks/useRuntime';
import { measureProjectUsage, type StorageUsage } from '../../storage/measureUsage';

function sumUsage(usage: StorageUsage | undefined): number {
  return usage ? usage.dataBytes + usage.photoBytes + usage.logBytes : 0;
}

function describeUsage({ dataBytes, photoBytes, logBytes }: StorageUsage): string {
  return `Data ${formatByteSize(dataBytes)}\nPhotos ${formatByteSize(photoBytes)}\nLogs ${formatByteSize(logBytes)}`;
}

export function ProjectUsageList() {
  const { projects, services } = useRuntime();
  const summaries = useStore(projects.state, (state) => state.summaries);
  const isFocused = useIsFocused();
  const [usageById, setUsageById] = useState<Record<string, StorageUsage>>({});
  useEffect(() => {
    if (!isFocused) return;
    // One project per event loop turn keeps the screen responsive.
    const measureProject = (index: number) => {
      const id = summaries[index]?.project.id;
      if (!id) return;
      const usage = measureProjectUsage(services.files, id);
      setUsageById((current) => ({ ...current, [id]: usage }));
      timer = setTimeout(() => measureProject(index + 1));
    };
    let timer = setTimeout(() => measureProject(0));
    return () => clearTimeout(timer);
  }, [services, summaries, isFocused]);

  const totalBytes = summaries.reduce((sum, { project }) => sum + sumUsage(usageById[project.id]), 0);
  return (
    <Section
      title="Storage"
      accessory={<Text variant="caption">{formatByteSize(totalBytes)} in all</Text>}
      footnote="This device holds the only copy. Back up a project from its menu."
    >
      <RowGroup>
        {summaries.length === 0 && <Row title="No projects stored" color="muted" />}
        {summaries.map(({ project }) => {
          const usage = usageById[project.id];
          return (
            <Row
              key={project.id}
              title={project.name}
              subtitle={usage ? describeUsage(usage) : 'Measuring…'}
              value={usage && formatByteSize(sumUsage(usage))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
