import { Square, SquareCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow } from '@/components/common';
import type { ImportCandidate } from '@/domain/clients/contacts';
import { joinDetails } from '@/i18n/joinDetails';
import { ClientAvatar } from './ClientAvatar';

interface Props {
  candidate: ImportCandidate;
  selected: boolean;
  onToggle(): void;
}

export function ContactRow({ candidate, selected, onToggle }: Props) {
  const { t } = useTranslation('clients');
  const { name, phone, email, isClient } = candidate;
  const avatar = <ClientAvatar name={name} />;
  if (isClient) {
    return (
      <Card flush>
        <ListRow title={name} subtitle={t('import.alreadyClient')} start={avatar} />
      </Card>
    );
  }
  return (
    <Card flush tone={selected ? 'accent' : undefined}>
      <ListRow
        role="checkbox"
        aria-checked={selected}
        title={name}
        subtitle={joinDetails([phone, email])}
        start={avatar}
        end={
          <Icon
            icon={selected ? SquareCheck : Square}
            tone={selected ? 'accent' : 'quiet'}
            size={24}
          />
        }
        onPress={onToggle}
      />
    </Card>
  );
}
