import {
  CirclePause,
  CloudCheck,
  CloudDownload,
  CloudOff,
  CloudUpload,
  RefreshCw,
  type LucideIcon,
} from 'lucide-react-native';
import type { SyncState } from '@/hooks/useSyncSummary';
import type { Tone } from '@/theme';

export const SYNC_APPEARANCE: Record<SyncState, { icon: LucideIcon; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'good' },
  sending: { icon: CloudUpload, tone: 'info' },
  connecting: { icon: RefreshCw, tone: 'quiet' },
  offline: { icon: CloudOff, tone: 'quiet' },
  uploading: { icon: CloudUpload, tone: 'info' },
  downloading: { icon: CloudDownload, tone: 'info' },
  paused: { icon: CirclePause, tone: 'warning' },
};
