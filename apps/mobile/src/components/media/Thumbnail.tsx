import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { ensureThumbnail } from '../../runtime/media/thumbnails';
import { radius, useStyles, type Theme } from '../../theme';
import { Icon } from '../Icon';

interface ThumbnailProps {
  mediaFile: string;
  label: string;
  contentFit?: 'cover' | 'contain';
  /** Must determine the size. */
  style: StyleProp<ViewStyle>;
}

export function Thumbnail({ mediaFile, label, contentFit = 'cover', style }: ThumbnailProps) {
  const styles = useStyles(createStyles);
  const services = useServices();
  const { media } = useSession().store;
  const [loaded, setLoaded] = useState<{ mediaFile: string; uri?: string }>();
  useEffect(() => {
    let isCurrent = true;
    ensureThumbnail(services, media, mediaFile)
      .then((path) => isCurrent && setLoaded({ mediaFile, uri: services.files.getUri(path) }))
      .catch(() => isCurrent && setLoaded({ mediaFile }));
    return () => {
      isCurrent = false;
    };
  }, [services, media, mediaFile]);
  const result = loaded?.mediaFile === mediaFile ? loaded : undefined;
  return (
    <View
      role="img"
      aria-label={result && !result.uri ? `${label} (file unreadable)` : label}
      style={[styles.frame, style]}
    >
      {result?.uri ? (
        <Image
          accessibilityLabel=""
          source={result.uri}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {result && !result.uri && <Icon name="alert-circle-outline" color="error" />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
      overflow: 'hidden',
      backgroundColor: colors.input,
    },
  });
