import { Smartphone, Store } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/contexts/appContext';
import type { Membership } from '@/domain/server/syncCallables';
import { useAccountManager } from '@/hooks/useAccount';
import { findAccountSlot, openLocalWorkshop } from '@/store/account/slots';
import { RowGroup, Section } from '../common';
import { WorkshopRow } from './WorkshopRow';

interface Props {
  userId: string;
  memberships: readonly Membership[];
}

export function WorkshopList({ userId, memberships }: Props) {
  const { t } = useTranslation('account');
  const { workshops } = useApp();
  const manager = useAccountManager();
  const { slots, activeId } = useStore(workshops.current);
  const localSlot = findAccountSlot(slots, null);
  const findSlot = ({ workshopId }: Membership) => findAccountSlot(slots, { userId, workshopId });

  // An owned workshop that has never synced only holds the plan; its records are the local ones.
  function isListed(membership: Membership): boolean {
    return membership.canSync || !membership.access.owner || findSlot(membership) !== undefined;
  }

  function renderMembership(membership: Membership) {
    const { workshopId, workshopName, access, canSync } = membership;
    const slot = findSlot(membership);
    const role = t(access.owner ? 'workshops.owner' : 'workshops.member');
    const defaultName = t(access.owner ? 'workshops.unnamedOwn' : 'workshops.unnamed');
    const pausedKey = slot ? 'workshops.paused' : 'workshops.needsPlan';
    return (
      <WorkshopRow
        key={workshopId}
        icon={Store}
        name={workshopName === '' ? defaultName : workshopName}
        description={canSync ? role : t(pausedKey, { role })}
        isOpen={slot?.id === activeId}
        onOpen={() => manager.openWorkshop(workshopId)}
      />
    );
  }

  const listedMemberships = memberships.filter(isListed);
  if (listedMemberships.length === 0) {
    return null;
  }
  return (
    <Section title={t('workshops.title')}>
      <View role="radiogroup" aria-label={t('workshops.title')}>
        <RowGroup>
          {listedMemberships.map(renderMembership)}
          {localSlot && (
            <WorkshopRow
              icon={Smartphone}
              name={t('workshops.local')}
              description={t('workshops.localHint')}
              isOpen={localSlot.id === activeId}
              onOpen={() => openLocalWorkshop(workshops)}
            />
          )}
        </RowGroup>
      </View>
    </Section>
  );
}
