import { createColumn, createRow, createSpacer, createText } from './layoutNodes';

const BAR_HEIGHT = 6;
const BAR_GAP = 2;
const DOT_SIZE = 8;
const HEADLINE_INDENT = 14;
// The average character of Inter Bold at the headline's size, with a margin for capitals.
const HEADLINE_CHARACTER_WIDTH = 7.6;
const BAR_COLORS = {
  rented: 'rentedSlot',
  free: 'freeSlot',
  offline: 'danger',
  unknown: 'slotOutline',
};

/**
 * Builds the content of the fleet widget.
 * @param {import('./fleetDisplay').DisplayedFleet} fleet
 * @param {{ theme: import('@/styles/tokens').Theme, width: number }} context
 * @returns {import('./layoutNodes').LayoutNode[]}
 */
export function buildFleetContent(fleet, { theme, width }) {
  const { rentedGpus, offlineMachines, gpuCounts, note } = fleet;
  const offlineColor = Number.parseInt(offlineMachines.value, 10) > 0 ? theme.danger : theme.text;
  return [
    createRow({ width }, [
      buildFigure('GPUS RENTED', rentedGpus, { theme, color: theme.text }),
      createSpacer(),
      buildFigure('MACHINES OFFLINE', offlineMachines, {
        theme,
        color: offlineColor,
        alignItems: 'flex-end',
      }),
    ]),
    buildShareBar(gpuCounts, { theme, width }),
    createSpacer(),
    buildHeadline(fleet, { theme, width }),
    note !== '' &&
      createText(note, { fontSize: 12, color: theme.secondaryText, marginLeft: HEADLINE_INDENT }),
    createSpacer(),
  ];
}

function buildFigure(label, { value, total }, { theme, color, alignItems = 'flex-start' }) {
  return createColumn({ alignItems }, [
    createText(label, { fontSize: 11, color: theme.secondaryText, isBold: true }),
    createRow({ alignItems: 'flex-end' }, [
      createText(value, { fontSize: 26, color, isBold: true }),
      // A container, because LinearLayout would align two texts by baseline and the preview not.
      createColumn({ marginLeft: 4, marginBottom: 4 }, [
        createText(`of ${total}`, { fontSize: 13, color: theme.secondaryText }),
      ]),
    ]),
  ]);
}

// Each segment has a minimum width, which keeps one offline machine in 600 visible.
function buildShareBar(gpuCounts, { theme, width }) {
  const states = Object.keys(BAR_COLORS).filter((state) => gpuCounts[state] > 0);
  const gpuCount = states.reduce((sum, state) => sum + gpuCounts[state], 0);
  const sharedWidth = width + BAR_GAP - states.length * (BAR_HEIGHT + BAR_GAP);
  const segments = states.map((state, index) =>
    createColumn({
      width: BAR_HEIGHT + (sharedWidth * gpuCounts[state]) / gpuCount,
      height: BAR_HEIGHT,
      marginLeft: index > 0 ? BAR_GAP : 0,
      borderRadius: BAR_HEIGHT / 2,
      backgroundColor: theme[BAR_COLORS[state]],
    }),
  );
  return createRow({ width, marginTop: 2 }, segments);
}

function buildHeadline({ subject, predicate, tone }, { theme, width }) {
  const toneColor = tone === 'neutral' ? theme.secondaryText : theme[tone];
  const characterCount = Math.floor((width - HEADLINE_INDENT) / HEADLINE_CHARACTER_WIDTH);
  // The name is shortened, because the predicate says what is wrong.
  const text = `${truncateText(subject, characterCount - predicate.length - 1)} ${predicate}`;
  return createRow({ width }, [
    createColumn({
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      backgroundColor: toneColor,
    }),
    createText(text, {
      fontSize: 14,
      color: tone === 'danger' || tone === 'warning' ? toneColor : theme.text,
      isBold: true,
      marginLeft: HEADLINE_INDENT - DOT_SIZE,
    }),
  ]);
}

function truncateText(text, maxLength) {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}
