import NotificationsScreen from '@/screens/notifications/NotificationsScreen';
import PlanScreen from '@/screens/plans/PlanScreen';
import TeamScreen from '@/screens/team/TeamScreen';
import type { Routes } from '../route';

export type TeamParams = {
  Team: undefined;
  Plan: undefined;
  Notifications: undefined;
};

export const teamRoutes: Routes<TeamParams> = {
  Team: {
    screen: TeamScreen,
    path: 'team',
    title: 'navigation:Team.title',
    sections: ['team'],
    needs: 'cloud',
  },
  Plan: {
    screen: PlanScreen,
    path: 'plan',
    title: 'navigation:Plan.title',
    sections: ['settings', 'team'],
  },
  Notifications: {
    screen: NotificationsScreen,
    path: 'settings/notifications',
    title: 'notifications:title',
    sections: ['orders', 'stock', 'printers'],
  },
};
