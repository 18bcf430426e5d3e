import AppText from '@/components/ui/AppText';

export const MAX_AXIS_FONT_SCALE = 1.2;

/**
 * One line of text beside a plot. Its font scale is limited, because the plot does not grow.
 * @param {import('react-native').TextProps} textProps
 */
export default function AxisLabel(textProps) {
  return (
    <AppText
      variant="footnote"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...textProps}
    />
  );
}
