import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ConnectButton } from '../../components/live/ConnectButton';
import type { TagTree } from '../../components/tags/useTagTree';
import { useConnectionState } from '../../hooks/useConnection';

interface TagBrowserEmptyStateProps {
  tree: TagTree;
  isSearching: boolean;
  showsPinnedOnly: boolean;
}

export function TagBrowserEmptyState({ tree, isSearching, showsPinnedOnly }: TagBrowserEmptyStateProps) {
  const { client, identity } = useConnectionState();
  if (isSearching)
    return (
      <EmptyState
        icon="search"
        title="No tags match"
        message="Search for part of a name or description, or type a full path such as Motor[3].Speed."
      />
    );
  if (showsPinnedOnly)
    return (
      <EmptyState
        icon="star-outline"
        title="No pinned tags"
        message="Tap a tag and choose Pin to keep it at the top."
      />
    );
  if (!client) {
    return (
      <EmptyState
        icon="flash-outline"
        title="No tags yet"
        message="Connect to a controller, or try the simulator."
      >
        <ConnectButton />
      </EmptyState>
    );
  }
  if (identity?.family === 'generic') {
    return (
      <EmptyState
        icon="hardware-chip-outline"
        title="This device has no tags to browse"
        message={`${identity.productName} answers on EtherNet/IP, but it is not a controller that Ferrule can read.`}
      >
        <Button label="Open Diagnostics" onPress={() => router.navigate('/live/diagnostics')} />
      </EmptyState>
    );
  }
  if (tree.status === 'loading') return <LoadingState label="Reading the tag list…" />;
  return (
    <EmptyState
      icon="list"
      title="No tags are listed"
      message="Type a tag's path in the search field to read, write or pin it."
    />
  );
}
