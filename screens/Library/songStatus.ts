import type { BadgeProps } from '../../components/Badge';
import type { Song } from '../../model/song';

export function getStatusBadge({ status, progress }: Song): BadgeProps {
  switch (status) {
    case 'pending':
      return { label: 'Pending', tone: 'warning' };
    case 'uploading':
      return { label: 'Uploading', tone: 'warning' };
    case 'processing':
      return { label: `Processing ${progress}%`, tone: 'warning' };
    case 'ready':
      return { label: 'Ready', tone: 'accent' };
    case 'failed':
      return { label: 'Failed', tone: 'error' };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'neutral' };
  }
}
