/** The `IconTile` props of each kind of problem and event. */
export const KIND_APPEARANCES = {
  offline: { icon: 'cloud-offline', tone: 'danger' },
  missing: { icon: 'help-circle', tone: 'danger' },
  error: { icon: 'alert-circle', tone: 'danger' },
  deverified: { icon: 'shield-half', tone: 'danger' },
  gpu_missing: { icon: 'hardware-chip', tone: 'danger' },
  flapping: { icon: 'pulse', tone: 'warning' },
  temperature: { icon: 'thermometer', tone: 'warning' },
  reported: { icon: 'flag', tone: 'warning' },
  reliability_drop: { icon: 'trending-down', tone: 'warning' },
  idle: { icon: 'hourglass', tone: 'warning' },
  unlisted: { icon: 'eye-off', tone: 'warning' },
  underpriced: { icon: 'cash', tone: 'warning' },
  low_disk: { icon: 'server', tone: 'warning' },
  listing_ending: { icon: 'pricetag', tone: 'warning' },
  stopped: { icon: 'pause', tone: 'neutral' },
  rental_ended: { icon: 'remove-circle', tone: 'neutral' },
  online: { icon: 'cloud-done', tone: 'accent' },
  cleared: { icon: 'checkmark-circle', tone: 'accent' },
  rented: { icon: 'flash', tone: 'accent' },
};

// The server is deployed ahead of the installed apps, so it can send a kind that is new.
const UNKNOWN_KIND_APPEARANCE = { icon: 'ellipsis-horizontal', tone: 'neutral' };

/**
 * Returns the `IconTile` props of an event or a problem. A problem's severity sets the tone.
 * @param {{ kind: string, severity?: 'critical' | 'warning' }} eventOrProblem
 * @returns {{ icon: string, tone: import('@/styles/tokens').Tone }}
 */
export function getKindAppearance({ kind, severity }) {
  const { icon, tone } = KIND_APPEARANCES[kind] ?? UNKNOWN_KIND_APPEARANCE;
  return { icon, tone: { critical: 'danger', warning: 'warning' }[severity] ?? tone };
}
