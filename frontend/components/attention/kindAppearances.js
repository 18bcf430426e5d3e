/** The `IconTile` props of each kind of problem and event. */
export const KIND_APPEARANCES = {
  offline: { icon: 'cloud-offline', tone: 'danger' },
  missing: { icon: 'help-circle', tone: 'danger' },
  error: { icon: 'alert-circle', tone: 'danger' },
  deverified: { icon: 'shield-half', tone: 'danger' },
  gpu_missing: { icon: 'hardware-chip', tone: 'danger' },
  temperature: { icon: 'thermometer', tone: 'warning' },
  idle: { icon: 'hourglass', tone: 'warning' },
  unlisted: { icon: 'eye-off', tone: 'warning' },
  low_disk: { icon: 'server', tone: 'warning' },
  listing_ending: { icon: 'calendar', tone: 'warning' },
  stopped: { icon: 'pause', tone: 'neutral' },
  online: { icon: 'cloud-done', tone: 'accent' },
  rented: { icon: 'flash', tone: 'accent' },
};
