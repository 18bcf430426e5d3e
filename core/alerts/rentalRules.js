/** @import { Rule } from './ruleContext.js' */
import { ALERT_KINDS, RENTAL_CHANGE_KINDS } from './alertKinds.js';
import { pushEvent, recordEvent } from './ruleContext.js';
import { mergeSlots } from './slots.js';

/**
 * Records and pushes each change from the last known occupancy.
 * @type {Rule}
 */
export function applyRentalRules(machine, context) {
  const { state } = context;
  const previous = { slots: state.slots ?? '', rentalStatus: state.rentalStatus };
  const slots = mergeSlots(previous.slots, machine.gpus);
  const rentalStatus = machine.status ?? previous.rentalStatus;
  if (slots === previous.slots && rentalStatus === previous.rentalStatus) return;
  if (slots) state.slots = slots;
  if (rentalStatus) state.rentalStatus = rentalStatus;

  const change = { machine, previous, current: { slots, rentalStatus } };
  for (const kind of RENTAL_CHANGE_KINDS) {
    const details = ALERT_KINDS[kind].detectRentalChange(change);
    if (!details) continue;
    recordEvent(context, { kind, details });
    pushEvent(context, { kind, details });
  }
}
