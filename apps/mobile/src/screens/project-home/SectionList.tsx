import { router } from 'expo-router';

import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { formatInteger } from '../../domain/common/format';
import type { CollectionName } from '../../domain/project/collections';
import { useProjectState } from '../../hooks/useSession';

interface ProjectSection {
  title: string;
  icon: IconName;
  href: string;
  /** The collection whose record count the row shows. */
  collection?: CollectionName;
}

const SECTIONS: ProjectSection[] = [
  { title: 'I/O List', icon: 'list', href: '/project/io', collection: 'ioPoints' },
  { title: 'HMI Screens', icon: 'speedometer-outline', href: '/project/hmi', collection: 'hmiScreens' },
  { title: 'Logic Pages', icon: 'code-slash', href: '/project/logic', collection: 'logicPages' },
  { title: 'Fault List', icon: 'warning-outline', href: '/project/faults', collection: 'alarmDefinitions' },
  { title: 'Schemas', icon: 'git-network-outline', href: '/schemas', collection: 'schemas' },
  { title: 'Distribution Plan', icon: 'map-outline', href: '/project/plan', collection: 'planPages' },
  { title: 'Datasheet', icon: 'document-text-outline', href: '/project/datasheet' },
  { title: 'Change Log', icon: 'time-outline', href: '/project/changes', collection: 'changeEntries' },
  { title: 'Write Log', icon: 'create-outline', href: '/project/writes', collection: 'writeLogEntries' },
  { title: 'Import / Export', icon: 'swap-vertical', href: '/project/import' },
];

function SectionRow({ title, icon, href, collection }: ProjectSection) {
  const recordCount = useProjectState((state) => (collection ? state[collection].length : 0));
  return (
    <Row
      hasChevron
      title={title}
      accessibilityLabel={title}
      icon={icon}
      value={recordCount > 0 ? formatInteger(recordCount) : undefined}
      onPress={() => router.navigate(href)}
    />
  );
}

export function SectionList() {
  return (
    <RowGroup>
      {SECTIONS.map((section) => (
        <SectionRow key={section.href} {...section} />
      ))}
    </RowGroup>
  );
}
