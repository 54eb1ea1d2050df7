import type { OrderColor, OrderStatus } from '@/domain/records/orderFields';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  new: 'info',
  quoted: 'violet',
  inProgress: 'warning',
  printing: 'accent',
  ready: 'teal',
  delivered: 'good',
  cancelled: 'quiet',
};

export const COLOR_TONES: Record<OrderColor, Tone> = {
  red: 'danger',
  amber: 'accent',
  green: 'good',
  blue: 'info',
  violet: 'violet',
};
