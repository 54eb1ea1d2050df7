import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { palettes, radius, space, type Palette } from '@/theme/tokens';
import type { WidgetContent, WidgetRow } from '../../hardware';

// The library calls these components as plain functions, so they cannot use hooks.

const TITLE_HEIGHT = 24;
const ROW_HEIGHT = 30;

const LAYOUTS = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  row: { width: 'match_parent', height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, width: 0, marginRight: space.sm },
} satisfies Record<string, FlexWidgetStyle>;

const FONTS = {
  title: { height: TITLE_HEIGHT, fontSize: 13, fontWeight: '700' },
  label: { fontSize: 14 },
  value: { fontSize: 15, fontWeight: '700' },
} satisfies Record<string, TextWidgetStyle>;

function Line({ text, font, color }: { text: string; font: TextWidgetStyle; color: string }) {
  const style = { ...font, color: color as HexColor };
  return <TextWidget text={text} maxLines={1} truncate="END" style={style} />;
}

function Row({ row, palette }: { row: WidgetRow; palette: Palette }) {
  const { text, tones } = palette;
  return (
    <FlexWidget
      clickAction={row.url ? 'OPEN_URI' : undefined}
      clickActionData={{ uri: row.url }}
      accessibilityLabel={`${row.label}: ${row.value}`}
      style={LAYOUTS.row}
    >
      <FlexWidget style={LAYOUTS.label}>
        <Line text={row.label} font={FONTS.label} color={text} />
      </FlexWidget>
      <Line text={row.value} font={FONTS.value} color={row.isAlert ? tones.danger.ink : text} />
    </FlexWidget>
  );
}

interface Props {
  content: WidgetContent;
  /** The widget's height in dp, which limits the number of rows. */
  height: number;
  scheme: keyof typeof palettes;
}

export function WidgetCard({ content, height, scheme }: Props) {
  const palette = palettes[scheme];
  const maxRowCount = Math.max(1, Math.floor((height - 2 * space.md - TITLE_HEIGHT) / ROW_HEIGHT));
  const rows = content.rows.slice(0, maxRowCount);
  const spokenLines = [content.title, ...rows.map(row => `${row.label}: ${row.value}`)];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={spokenLines.join('. ')}
      style={{ ...LAYOUTS.card, backgroundColor: palette.card as HexColor }}
    >
      <Line text={content.title} font={FONTS.title} color={palette.tones.accent.ink} />
      {rows.length === 0 && (
        <Line text={content.emptyText} font={FONTS.label} color={palette.tones.quiet.ink} />
      )}
      {rows.map((row, index) => (
        <Row key={index} row={row} palette={palette} />
      ))}
    </FlexWidget>
  );
}
