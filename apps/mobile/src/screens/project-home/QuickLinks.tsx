import { StyleSheet, View } from 'react-native';

import { openTarget } from '../../components/changes/openTarget';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasTarget } from '../../domain/changes/changeTargets';
import type { QuickLink } from '../../domain/documents/types';
import { useProjectState } from '../../hooks/useSession';
import { radius, spacing, TOUCH_TARGET, useStyles, type Theme } from '../../theme';
import { QUICK_LINK_ICONS, useQuickLinkActions } from './useQuickLinkActions';

interface LinkButtonProps {
  label: string;
  icon: IconName;
  isMuted?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function LinkButton({ label, icon, isMuted, onPress, onLongPress }: LinkButtonProps) {
  const styles = useStyles(createStyles);
  const color = isMuted ? 'muted' : 'main';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.button, isMuted && styles.mutedButton]}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function QuickLinkButton({ link }: { link: QuickLink }) {
  const isDeleted = useProjectState((state) => !hasTarget(state, link));
  const { showLinkMenu, offerRemoval } = useQuickLinkActions();
  return (
    <LinkButton
      label={isDeleted ? `${link.label} (deleted)` : link.label}
      icon={isDeleted ? 'unlink-outline' : QUICK_LINK_ICONS[link.targetType]}
      isMuted={isDeleted}
      onPress={() => (isDeleted ? offerRemoval(link) : openTarget(link))}
      onLongPress={() => showLinkMenu(link)}
    />
  );
}

export function QuickLinks() {
  const styles = useStyles(createStyles);
  const links = useProjectState((state) => state.quickLinks);
  const hasLinkTargets = useProjectState((state) => state.schemas.length + state.logicPages.length > 0);
  const { showAddMenu } = useQuickLinkActions();
  if (links.length === 0 && !hasLinkTargets) return null;
  return (
    <View style={styles.container}>
      {links.map((link) => (
        <QuickLinkButton key={link.id} link={link} />
      ))}
      {links.length === 0 && <LinkButton isMuted icon="add" label="Add a quick link" onPress={showAddMenu} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: {
      flexGrow: 1,
      minWidth: 150,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    mutedButton: { borderStyle: 'dashed', backgroundColor: 'transparent' },
    label: { flexShrink: 1 },
  });
