import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOptionalSession } from '../hooks/useSession';
import type { ProjectStore } from '../storage/ProjectStore';
import { spacing } from '../theme';
import { Button } from './Button';
import { Notice } from './Notice';

function ProjectSaveError({ store }: { store: ProjectStore }) {
  const saveError = useStore(store.state, (state) => state.saveError);
  if (saveError === undefined) return null;
  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        title="Your latest changes are not saved"
        message={`They are kept while Ferrule stays open. Free some storage, then save again. (${saveError})`}
      >
        <Button label="Save again" onPress={() => store.flushEdits()} />
      </Notice>
    </View>
  );
}

export function SaveErrorBanner() {
  const session = useOptionalSession();
  return session ? <ProjectSaveError store={session.store} /> : null;
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
