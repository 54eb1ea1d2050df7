import { useNavigation } from '@react-navigation/native';
import { Link, Link2Off } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Section, Stack, Text } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { confirm, showToast } from '@/contexts/overlays';
import { PLANS } from '@/domain/access/plans';
import {
  buildClientLink,
  CREATE_CLIENT_LINK,
  REVOKE_CLIENT_LINK,
} from '@/domain/orders/clientLink';
import type { Row } from '@/domain/records/kinds';
import { usePlan, useReplicaValue } from '@/hooks/useReplica';
import { useOpenRoutes } from '@/navigation/openRoutes';

export function ClientLinkSection({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const { cloud, textSharing } = useServices();
  const canOpenPlans = useOpenRoutes().includes('Plan');
  const hasSyncPlan = PLANS[usePlan()].sync;
  const linkedWorkshopId = useReplicaValue(replica => replica.state.link?.workshopId);
  const workshopId = hasSyncPlan ? linkedWorkshopId : undefined;
  const [showRequirements, setShowRequirements] = useState(false);
  // The revoked token stays on `order` until the next pull.
  const [revokedToken, setRevokedToken] = useState<string | null>();
  const token = order.publicToken === revokedToken ? null : order.publicToken;

  async function shareLink() {
    if (!cloud || !workshopId) {
      setShowRequirements(true);
      return;
    }
    const request = { workshopId, orderId: order.id };
    const currentToken = token ?? (await cloud.call(CREATE_CLIENT_LINK, request)).token;
    const result = await textSharing.share(buildClientLink(cloud.siteUrl, currentToken));
    if (result === 'copied') {
      showToast({ tone: 'good', message: t('common:copied') });
    }
  }

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('link.revokeTitle'),
      message: t('link.revokeMessage'),
      confirmLabel: t('link.revoke'),
      destructive: true,
    });
    if (!isConfirmed || !cloud || !workshopId) {
      return;
    }
    await cloud.call(REVOKE_CLIENT_LINK, { workshopId, orderId: order.id });
    setRevokedToken(order.publicToken);
    showToast({ tone: 'good', message: t('link.revoked') });
  }

  const planAction = { label: t('link.seePlans'), onPress: () => navigation.navigate('Plan') };
  return (
    <Section title={t('link.title')}>
      <Card>
        <Text tone="quiet">{t('link.description')}</Text>
        {showRequirements && !workshopId && (
          <Banner message={t('link.needsSync')} action={canOpenPlans ? planAction : undefined} />
        )}
        <Stack row wrap gap="sm">
          <Button grow icon={Link} label={t('link.share')} onPress={shareLink} />
          {workshopId !== undefined && order.publicToken != null && (
            <Button grow icon={Link2Off} label={t('link.revoke')} onPress={revokeLink} />
          )}
        </Stack>
      </Card>
    </Section>
  );
}
