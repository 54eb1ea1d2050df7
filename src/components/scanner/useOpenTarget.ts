import { useNavigation } from '@react-navigation/native';
import type { LabelTarget } from '@/domain/codes/labels';

export const TARGET_ROUTES = { item: 'Item', order: 'Order' } as const;

export function useOpenTarget(): (target: LabelTarget) => void {
  const navigation = useNavigation();
  return ({ kind, id }) => navigation.navigate(TARGET_ROUTES[kind], { id });
}
