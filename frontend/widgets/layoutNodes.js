import { fontFamilies } from '@/styles/tokens';

/**
 * A widget's layout as plain data, drawn by the Android widget and by the in-app preview. `style`
 * is limited to the properties that both support.
 * @typedef {object} LayoutNode
 * @property {object} style
 * @property {LayoutNode[]} [children] Set on a container.
 * @property {string} [text] Set on a text node.
 * @property {number} [lineCount]
 * @property {string} [link] What a tap opens.
 * @property {string} [accessibilityLabel]
 */

// The widest digit of Inter Bold, in em.
const DIGIT_WIDTH_EM = 0.66;

/**
 * Creates a vertical container. Falsy `children` are omitted.
 * @param {object} style
 * @param {(LayoutNode | false | null)[]} [children]
 * @returns {LayoutNode}
 */
export function createColumn(style, children = []) {
  return { style: { flexDirection: 'column', ...style }, children: children.filter(Boolean) };
}

/**
 * Creates a horizontal container that centres its children vertically.
 * @param {object} style
 * @param {(LayoutNode | false | null)[]} children
 * @returns {LayoutNode}
 */
export function createRow(style, children) {
  return createColumn({ flexDirection: 'row', alignItems: 'center', ...style }, children);
}

/**
 * Creates an empty node that takes the remaining space of its container.
 * @returns {LayoutNode}
 */
export function createSpacer() {
  return createColumn({ flex: 1 });
}

/**
 * Creates text that is truncated after `lineCount` lines.
 * @param {string} text
 * @param {{ fontSize: number, color: string, isBold?: boolean, lineCount?: number, marginLeft?: number }} options
 * @returns {LayoutNode}
 */
export function createText(text, { isBold = false, lineCount = 1, ...style }) {
  const fontFamily = isBold ? fontFamilies.bold : fontFamilies.regular;
  return { text, lineCount, style: { ...style, fontFamily } };
}

/**
 * Returns the largest font size up to `maxFontSize` at which `amount` fits in `width`, because a
 * truncated amount would be a wrong one.
 * @param {string} amount
 * @param {{ width: number, maxFontSize: number }} limits
 * @returns {number}
 */
export function getFittingFontSize(amount, { width, maxFontSize }) {
  const separatorCount = amount.replace(/[^.,]/g, '').length;
  const widthEm = (amount.length - separatorCount / 2) * DIGIT_WIDTH_EM;
  return Math.min(maxFontSize, Math.floor(width / widthEm));
}

/**
 * Returns `node` with every length multiplied by `scale`.
 * @param {LayoutNode} node
 * @param {number} scale
 * @returns {LayoutNode}
 */
export function scaleNode(node, scale) {
  const styleEntries = Object.entries(node.style).map(([property, value]) => [
    property,
    typeof value === 'number' && property !== 'flex' ? value * scale : value,
  ]);
  return {
    ...node,
    style: Object.fromEntries(styleEntries),
    children: node.children?.map((child) => scaleNode(child, scale)),
  };
}
