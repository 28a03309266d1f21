import { useEffect, useState } from 'react';

import { detectNotation } from '../../domain/tags/detectNotation';
import type { TagInfo, TagType, TypedValue } from '../../domain/tags/types';
import { useConnectionState } from '../../hooks/useConnection';
import { useSession } from '../../hooks/useSession';

/** Avoids a request per keystroke. */
const RESOLVE_DELAY_MS = 150;

/** The type of a path that has not been read yet. */
export const UNRESOLVED_TYPE: TagType = { kind: 'raw', name: '' };

function describePath(path: string, typedValue?: TypedValue): TagInfo {
  const dimensions = Array.isArray(typedValue?.value) ? [typedValue.value.length] : [];
  return {
    path,
    name: path,
    type: typedValue?.type ?? UNRESOLVED_TYPE,
    dimensions,
    notation: detectNotation(path),
    isReadOnly: false,
  };
}

/** Describes paths that the listing does not contain, from one read of each or from their last known value. */
export function useResolvedTags(paths: readonly string[]): TagInfo[] {
  const { poller } = useSession();
  const { client } = useConnectionState();
  const [resolvedTags, setResolvedTags] = useState<readonly TagInfo[]>([]);
  const joinedPaths = paths.join('\n');
  useEffect(() => {
    if (!client || joinedPaths === '') return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const requestedPaths = joinedPaths.split('\n');
      // A transport failure is reported by the connection, and the reconnect repeats this effect.
      const results = await client.readTags(requestedPaths).catch(() => []);
      if (isCurrent)
        setResolvedTags(
          results.flatMap((result, index) =>
            result.error ? [] : describePath(requestedPaths[index] ?? '', result),
          ),
        );
    }, RESOLVE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [client, joinedPaths]);
  return paths.map((path) => {
    const reading = poller.getReading(path);
    return (
      resolvedTags.find((tag) => tag.path === path) ??
      describePath(path, 'value' in reading ? reading : undefined)
    );
  });
}
