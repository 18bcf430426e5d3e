'use no memo';

import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { LINK_PREFIX } from '@/domain/app/links';
import { darkTheme, lightTheme } from '@/styles/tokens';
import { BASE_DIMENSIONS, buildWidgetLayout } from './layout';

/** The kind of each widget that `app.json` declares. */
export const KIND_BY_WIDGET_NAME = {
  Fleet: 'fleet',
  MachineSmall: 'small',
  MachineMedium: 'medium',
  MachineLarge: 'large',
  Earnings: 'earnings',
};

/**
 * Returns the light and dark elements of one widget on the home screen.
 * @param {import('./snapshot').WidgetSnapshot} snapshot
 * @param {{ widgetName: string, width: number, height: number }} widgetInfo
 * @param {Date} currentTime
 * @returns {import('react-native-android-widget').WidgetRepresentation}
 */
export function renderAndroidWidget(snapshot, { widgetName, width, height }, currentTime) {
  const kind = KIND_BY_WIDGET_NAME[widgetName];
  // A launcher reports 0 until it has measured the widget, and then sends a resize.
  const dimensions = width > 0 && height > 0 ? { width, height } : BASE_DIMENSIONS[kind];
  const renderTheme = (theme) =>
    renderNode(buildWidgetLayout({ snapshot, kind, dimensions, theme, currentTime }));
  return { light: renderTheme(lightTheme), dark: renderTheme(darkTheme) };
}

function renderNode({ style, children, text, lineCount, link, accessibilityLabel }, index) {
  // LinearLayout adds a weighted share to the content's size; React Native's `flex` starts from 0.
  const renderChild = (child, childIndex) => {
    const mainAxis = style.flexDirection === 'row' ? 'width' : 'height';
    const childStyle = child.style.flex ? { ...child.style, [mainAxis]: 0 } : child.style;
    return renderNode({ ...child, style: childStyle }, childIndex);
  };
  if (children) {
    return (
      <FlexWidget
        key={index}
        style={style}
        accessibilityLabel={accessibilityLabel}
        {...getClickProps(link)}
      >
        {children.map(renderChild)}
      </FlexWidget>
    );
  }
  return (
    <TextWidget
      key={index}
      text={text}
      style={style}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={false}
    />
  );
}

function getClickProps(link) {
  if (!link) return {};
  if (link === LINK_PREFIX) return { clickAction: 'OPEN_APP' };
  return { clickAction: 'OPEN_URI', clickActionData: { uri: link } };
}
