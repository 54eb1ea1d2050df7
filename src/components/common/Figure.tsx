import { useWindowDimensions } from 'react-native';
import { typeScale, type Tone } from '@/theme';
import { Text } from './Text';

const VARIANTS = ['figure', 'title', 'heading', 'strong'] as const;
/** A bold tabular digit is about this wide, relative to its font size. */
const CHARACTER_WIDTH_EM = 0.6;
/** The page's and a card's padding and border, on both sides. */
const CARD_INSETS = 66;

interface Props {
  value: string;
  maxVariant?: (typeof VARIANTS)[number];
  /** The part of the window's width that other content takes from the figure's line. */
  reservedWidth?: number;
  tone?: Tone;
  testID?: string;
}

/** A number in the largest variant that fits one line. A wrapped or cut amount would be misread. */
export function Figure({
  value,
  maxVariant = 'figure',
  reservedWidth = CARD_INSETS,
  ...textProps
}: Props) {
  const { width, fontScale } = useWindowDimensions();
  const maxFontSize = (width - reservedWidth) / (value.length * CHARACTER_WIDTH_EM * fontScale);
  const variant = VARIANTS.slice(VARIANTS.indexOf(maxVariant)).find(
    name => typeScale[name].fontSize <= maxFontSize,
  );
  return (
    <Text variant={variant ?? 'strong'} {...textProps}>
      {value}
    </Text>
  );
}
