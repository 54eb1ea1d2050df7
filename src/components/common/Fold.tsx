import type { LucideIcon } from 'lucide-react-native';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { FoldHeader } from './FoldHeader';
import { Stack } from './Stack';

interface Props {
  title: string;
  /** Says what is inside, so that it can be read while closed. */
  summary: string;
  icon?: LucideIcon;
  /** Keeps it open, as while a field inside is wrong. */
  heldOpen?: boolean;
}

export function Fold({ title, summary, icon, heldOpen, children }: PropsWithChildren<Props>) {
  const [isOpen, setIsOpen] = useState(false);
  if (heldOpen && !isOpen) {
    setIsOpen(true);
  }
  return (
    <Card flush>
      <FoldHeader
        icon={icon}
        title={title}
        summary={summary}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && <Stack style={styles.body}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.xs },
});
