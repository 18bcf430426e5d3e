import { Text, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { buildWidgetLayout } from '@/widgets/layout';

// The height of one line of Inter in an Android TextView, which includes the font's padding.
const LINE_HEIGHT_EM = 1.45;

/**
 * A picture of one widget, drawn from the layout of the Android widget.
 * @param {Omit<Parameters<typeof buildWidgetLayout>[0], 'theme'> & { caption: string }} props
 */
export default function WidgetPreview({ caption, ...options }) {
  const theme = useTheme();
  const root = buildWidgetLayout({ ...options, theme });
  return (
    <View style={[layout.tightStack, { width: options.dimensions.width }]}>
      <View
        accessible
        role="img"
        aria-label={`${caption} widget. ${root.accessibilityLabel}`}
        testID={`widget-${options.kind}`}
        style={{ borderRadius: root.style.borderRadius, boxShadow: `0 0 0 1px ${theme.border}` }}
      >
        <PreviewNode node={root} />
      </View>
      <AppText variant="footnote" isCentered aria-hidden>
        {caption}
      </AppText>
    </View>
  );
}

function PreviewNode({ node: { style, children, text, lineCount } }) {
  if (children) {
    return (
      <View style={style}>
        {children.map((child, index) => (
          <PreviewNode key={index} node={child} />
        ))}
      </View>
    );
  }
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[style, { lineHeight: style.fontSize * LINE_HEIGHT_EM }]}
    >
      {text}
    </Text>
  );
}
