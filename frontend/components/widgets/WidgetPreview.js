import { useLinkTo } from '@react-navigation/native';
import { Text, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Touchable from '@/components/ui/Touchable';
import { LINK_PREFIX } from '@/domain/app/links';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { buildWidgetLayout } from '@/widgets/layout';

// The height of one line of Inter in an Android TextView, which includes the font's padding.
const LINE_HEIGHT_EM = 1.45;

/**
 * One widget, drawn from the layout of the Android widget. A tap opens the same screen.
 * @param {Omit<Parameters<typeof buildWidgetLayout>[0], 'theme'> & { caption: string }} props
 */
export default function WidgetPreview({ caption, ...options }) {
  const theme = useTheme();
  const linkTo = useLinkTo();
  const openLink = (link) => linkTo(link.replace(LINK_PREFIX, '/'));
  const root = buildWidgetLayout({ ...options, theme });
  return (
    <View style={[layout.tightStack, { width: options.dimensions.width }]}>
      <Touchable
        onPress={() => openLink(root.link)}
        aria-label={`${caption} widget. ${root.accessibilityLabel}`}
        testID={`widget-${options.kind}`}
        style={{ borderRadius: root.style.borderRadius, boxShadow: `0 0 0 1px ${theme.border}` }}
      >
        <PreviewNode node={{ ...root, link: undefined }} onOpenLink={openLink} />
      </Touchable>
      <AppText variant="footnote" isCentered aria-hidden>
        {caption}
      </AppText>
    </View>
  );
}

function PreviewNode({ node: { style, children, text, lineCount, link }, onOpenLink }) {
  const content = children?.map((child, index) => (
    <PreviewNode key={index} node={child} onOpenLink={onOpenLink} />
  ));
  if (link) {
    return (
      <Touchable role="link" style={style} onPress={() => onOpenLink(link)}>
        {content}
      </Touchable>
    );
  }
  if (content) return <View style={style}>{content}</View>;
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
