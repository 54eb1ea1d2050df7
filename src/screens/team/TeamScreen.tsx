import { useNavigation } from '@react-navigation/native';
import { UserPlus, UsersRound } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Screen } from '@/components/common';
import { InviteSheet } from '@/components/team/InviteSheet';
import { MemberList } from '@/components/team/MemberList';
import { RoleList } from '@/components/team/RoleList';
import { PLANS } from '@/domain/access/plans';
import { listMembers } from '@/domain/team/members';
import { useRecords } from '@/hooks/useRecords';
import { usePlan } from '@/hooks/useReplica';
import { useWorkshopId } from '@/hooks/useWorkshopId';

export default function TeamScreen() {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const workshopId = useWorkshopId();
  const hasTeamPlan = PLANS[usePlan()].members;
  const hasTeammates = useRecords(records => listMembers(records).length > 1, []);
  const [isInviting, setIsInviting] = useState(false);
  const planAction = { label: t('intro.seePlans'), onPress: () => navigation.navigate('Plan') };
  const accountAction = {
    label: t('intro.openAccount'),
    onPress: () => navigation.navigate('Account'),
  };

  if (workshopId !== undefined && hasTeamPlan) {
    return (
      <Screen
        footer={
          <Button
            variant="primary"
            icon={UserPlus}
            label={t('invite.open')}
            onPress={() => setIsInviting(true)}
          />
        }
      >
        <MemberList workshopId={workshopId} />
        <RoleList workshopId={workshopId} />
        {isInviting && <InviteSheet workshopId={workshopId} onClose={() => setIsInviting(false)} />}
      </Screen>
    );
  }
  if (workshopId !== undefined && hasTeammates) {
    return (
      <Screen>
        <Banner tone="warning" message={t('planLapsed')} action={planAction} />
        <MemberList workshopId={workshopId} />
      </Screen>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon={UsersRound}
        title={t('intro.title')}
        message={t(hasTeamPlan ? 'intro.notSynced' : 'intro.message')}
        action={hasTeamPlan ? accountAction : planAction}
      />
    </Screen>
  );
}
