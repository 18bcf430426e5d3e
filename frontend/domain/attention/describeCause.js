/**
 * @import { LiveMachine } from '@/domain/fleet/fleet'
 * @import { Cause } from './causes'
 */
import { formatCount, formatMoney } from '@/domain/app/formatNumber';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { summarizeCauses } from './causes';
import { describeProblem, describeSiteOutage } from './describeProblem';

/**
 * Returns the texts of a cause. `consequences` are those of its problems after the first.
 * @param {Cause} cause
 * @param {{ fleet: LiveMachine[], currentTime: Date }} context
 * @returns {{ title: string, summary: string, advice: string, consequences: (import('./describeProblem').ProblemText & { kind: string })[] }}
 */
export function describeCause({ problems, machines, site }, { fleet, currentTime }) {
  const [machine] = machines;
  const [{ predicate, summary, advice }, ...consequences] = site
    ? [describeSiteOutage({ since: site.since, machines }, currentTime)]
    : problems.map((problem, index) => ({
        kind: problem.kind,
        ...describeProblem(problem, { machine, fleet, currentTime, isConsequence: index > 0 }),
      }));
  return { title: `${(site ?? machine).name} ${predicate}`, summary, advice, consequences };
}

/**
 * Returns "It also lost 1 GPU and is deverified".
 * @param {{ predicate: string }[]} consequences At least one.
 * @returns {string}
 */
export function describeConsequences(consequences) {
  const predicates = consequences.map(({ predicate }) => predicate).join(' and ');
  return `It also ${predicates}`.replace(/^It also is/, 'It is also');
}

/**
 * Returns "About $178 a day lost, $89 unsold", or null without an estimate.
 * @param {Cause[]} causes
 * @returns {string | null}
 */
export function describeLoss(causes) {
  const { lostDollars, unsoldDollars } = summarizeCauses(causes);
  const [lost, unsold] = [lostDollars, unsoldDollars].map((dollars) => formatMoney(dollars, 0));
  if (!lostDollars) return unsoldDollars ? `About ${unsold} a day unsold` : null;
  return `About ${lost} a day lost${unsoldDollars ? `, ${unsold} unsold` : ''}`;
}

/**
 * Returns the texts of Fleet's banner. It names an outage, and otherwise counts the machines.
 * @param {Cause[]} causes At least one.
 * @param {Date} currentTime
 * @returns {{ isOutage: boolean, title: string, message: string }}
 */
export function describeAttention(causes, currentTime) {
  const outages = causes.filter(({ problems }) => problems[0].kind === 'offline');
  const { machineCount } = summarizeCauses(causes);
  if (outages.length === 0) {
    const message = describeLoss(causes) ?? 'See what to do';
    return {
      isOutage: false,
      title: appendNeedsAttention(formatCount(machineCount, 'machine'), machineCount),
      message,
    };
  }

  const offlineCount = summarizeCauses(outages).machineCount;
  const otherCount = machineCount - offlineCount;
  const [{ site, machines }] = outages;
  const isOneOutage = outages.length === 1;
  const since = site?.since ?? machines[0].lastSeenAt;
  const startTime = isOneOutage && since && formatLocalDateTime(since, currentTime);
  const siteNames = outages.flatMap((outage) => outage.site?.name ?? []);
  const facts = [
    startTime && (site ? `All ${offlineCount} machines, since ${startTime}` : `Since ${startTime}`),
    !isOneOutage && siteNames.length > 0 && `Including all of ${formatSiteNames(siteNames)}`,
    otherCount > 0 && appendNeedsAttention(`${otherCount} more`, otherCount),
  ].filter(Boolean);
  return {
    isOutage: true,
    title: isOneOutage
      ? `${(site ?? machines[0]).name} is offline`
      : `${formatCount(offlineCount, 'machine')} are offline`,
    message: facts.join(' · ') || 'See what to do',
  };
}

function formatSiteNames(names) {
  return names.length <= 2 ? names.join(' and ') : formatCount(names.length, 'site');
}

function appendNeedsAttention(subject, count) {
  return `${subject} ${count === 1 ? 'needs' : 'need'} attention`;
}
