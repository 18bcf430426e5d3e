/**
 * @import { Theme } from '@/styles/tokens'
 * @import { LayoutNode } from './layoutNodes'
 */
import { MISSING_VALUE } from '@/domain/app/formatNumber';
import { createColumn, createRow, createSpacer, createText } from './layoutNodes';
import { MACHINE_COUNT_BY_SIZE } from './snapshot';

const OCCUPANCY_TEXT_WIDTH = 88;
const GAP_RATIO = 0.22;

/**
 * Builds the content of the small widget.
 * @param {import('./display').DisplayedMachine} machine
 * @param {{ theme: Theme, width: number }} context
 * @returns {LayoutNode[]}
 */
export function buildSingleMachine(machine, { theme, width }) {
  const captionStyle = { fontSize: 12, color: theme.secondaryText };
  const hasTemperature = machine.temperature !== MISSING_VALUE;
  return [
    createText(machine.name, { fontSize: 15, color: theme.text, isBold: true }),
    !machine.isOffline &&
      createRow({}, [
        createText(hasTemperature ? `${machine.status} ·` : machine.status, captionStyle),
        hasTemperature && createRow({ marginLeft: 4 }, [buildTemperature(machine, theme)]),
      ]),
    createSpacer(),
    buildSquares(machine.slotStates, { theme, width, height: 32, maxSize: 22 }),
    createSpacer(),
    createText(machine.occupancy, {
      fontSize: 17,
      color: machine.isOffline ? theme.danger : theme.text,
      isBold: true,
    }),
    createSpacer(),
  ];
}

/**
 * Builds the content of the medium or large widget. A row has the same height in a full list and
 * in a short one.
 * @param {import('./display').WidgetDisplay} display
 * @param {{ theme: Theme, width: number, size: 'medium' | 'large' }} context
 * @returns {LayoutNode[]}
 */
export function buildMachineList({ machines, lockedNote }, { theme, width, size }) {
  const divider = createColumn({ width, height: 1, backgroundColor: theme.divider });
  const rows = machines.map((machine) => buildMachineRow(machine, { theme, width }));
  const emptyRowCount = MACHINE_COUNT_BY_SIZE[size] - machines.length;
  const remainder = createColumn(
    { width, flex: emptyRowCount, alignItems: 'center', justifyContent: 'center' },
    [lockedNote && createText(lockedNote, { fontSize: 13, color: theme.secondaryText })],
  );
  return [
    ...rows.flatMap((row, index) => [index > 0 && divider, row]),
    lockedNote && divider,
    emptyRowCount > 0 && remainder,
  ];
}

function buildMachineRow(machine, { theme, width }) {
  const row = createColumn({ width, flex: 1, justifyContent: 'center' }, [
    createRow({ width }, [
      createColumn({ flex: 1 }, [
        createText(machine.name, { fontSize: 15, color: theme.text, isBold: true }),
      ]),
      createRow({ marginHorizontal: 8 }, [buildTemperature(machine, theme)]),
      createText(machine.earningsPerDay, { fontSize: 13, color: theme.text, isBold: true }),
      createText('/day', { fontSize: 12, color: theme.secondaryText }),
    ]),
    createRow({ width, marginTop: 2 }, [
      buildSquares(machine.slotStates, {
        theme,
        width: width - OCCUPANCY_TEXT_WIDTH,
        height: 22,
        maxSize: 14,
      }),
      createSpacer(),
      createText(machine.occupancy, {
        fontSize: 12,
        color: machine.isOffline ? theme.danger : theme.secondaryText,
      }),
    ]),
  ]);
  return { ...row, link: machine.link, accessibilityLabel: machine.accessibilityLabel };
}

function buildTemperature({ temperature, isHot }, theme) {
  const color = isHot ? theme.warning : theme.secondaryText;
  return createText(temperature, { fontSize: 12, color });
}

// Uses the row count, up to 4, that gives the largest squares within `width` and `height`.
function buildSquares(slotStates, { theme, width, height, maxSize }) {
  const { rowCount, columnCount, size } = [1, 2, 3, 4]
    .map((rows) => {
      const columns = Math.ceil(slotStates.length / rows);
      const getLimit = (length, count) => length / (count + (count - 1) * GAP_RATIO);
      const fittingSize = Math.min(maxSize, getLimit(width, columns), getLimit(height, rows));
      return { rowCount: rows, columnCount: columns, size: Math.floor(fittingSize) };
    })
    .reduce((best, grid) => (grid.size > best.size ? grid : best));
  const gap = size * GAP_RATIO;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    createRow(
      { marginTop: rowIndex > 0 ? gap : 0 },
      slotStates.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((state, index) =>
        createColumn({
          width: size,
          height: size,
          borderRadius: size * 0.28,
          marginLeft: index > 0 ? gap : 0,
          ...getSlotStyle(state, theme),
        }),
      ),
    ),
  );
  return createColumn({}, rows);
}

function getSlotStyle(state, theme) {
  if (state === 'rented') return { backgroundColor: theme.rentedSlot };
  if (state === 'free') return { backgroundColor: theme.freeSlot };
  const borderStyle = state === 'offline' ? 'dashed' : 'solid';
  return { borderWidth: 1, borderColor: theme.slotOutline, borderStyle };
}
