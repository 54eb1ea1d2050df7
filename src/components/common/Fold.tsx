import { ChevronDown, ChevronUp, type LucideIcon } from 'lucide-react-native';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Stack } from './Stack';

interface Props {
  title: string;
  /** One line that says what is inside. */
  summary: string;
  icon?: LucideIcon;
  /** Keeps it open, as while a field inside is wrong. */
  heldOpen?: boolean;
}

export function Fold({ title, summary, icon, heldOpen, children }: PropsWithChildren<Props>) {
  const [open, setOpen] = useState(false);
  if (heldOpen && !open) {
    setOpen(true);
  }
  return (
    <Card flush>
      <ListRow
        icon={icon}
        title={title}
        subtitle={summary}
        maxSubtitleLines={1}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        end={<Icon icon={open ? ChevronUp : ChevronDown} />}
      />
      {open && <Stack style={styles.body}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.xs },
});
