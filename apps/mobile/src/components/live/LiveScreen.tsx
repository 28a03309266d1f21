import { router } from 'expo-router';

import { useProjectState } from '../../hooks/useSession';
import { Screen, type ScreenProps } from '../Screen';
import { SegmentedControl } from '../form/SegmentedControl';
import { ConnectionStrip } from './ConnectionStrip';

const LIVE_VIEWS = [
  { value: '/live', label: 'Tags' },
  { value: '/live/hmi', label: 'HMI' },
  { value: '/live/faults', label: 'Faults' },
  { value: '/live/trends', label: 'Trends' },
  { value: '/live/diagnostics', label: 'Diagnostics' },
] as const;

interface LiveScreenProps extends Omit<ScreenProps, 'title' | 'backHref'> {
  href: (typeof LIVE_VIEWS)[number]['value'];
}

/** The frame of the Live tab's five views: project name, view switcher and connection strip. */
export function LiveScreen({ href, toolbar, footer, ...props }: LiveScreenProps) {
  const projectName = useProjectState((state) => state.project.name);
  return (
    <Screen
      {...props}
      title={projectName}
      hasWideBars
      toolbar={
        <>
          <SegmentedControl
            label="Live view"
            options={LIVE_VIEWS}
            value={href}
            onChange={(nextHref) => router.navigate(nextHref)}
          />
          {toolbar}
        </>
      }
      footer={
        <>
          {footer}
          <ConnectionStrip />
        </>
      }
    />
  );
}
