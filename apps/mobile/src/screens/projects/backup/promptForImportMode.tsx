import { HeroButton } from '../../../components/HeroButton';
import { presentOverlay } from '../../../components/overlay/Portal';
import { Sheet } from '../../../components/overlay/Sheet';
import { formatDateTime } from '../../../domain/common/format';

/** Asks what to do with the backup of a project that is already on this device. */
export function promptForImportMode(projectName: string, backupCreatedAt: string) {
  return presentOverlay<'merge' | 'copy' | undefined>((close) => (
    <Sheet
      label={`Backup of ${formatDateTime(backupCreatedAt)}`}
      title={`“${projectName}” is already here`}
      onClose={() => close(undefined)}
    >
      <HeroButton
        isPrimary
        icon="git-merge-outline"
        title="Merge I/O results"
        subtitle="Statuses, checks, notes and photos. You see the changes first."
        onPress={() => close('merge')}
      />
      <HeroButton
        icon="copy-outline"
        title="Import as a copy"
        subtitle="Adds a second project and leaves yours as it is."
        onPress={() => close('copy')}
      />
    </Sheet>
  ));
}
