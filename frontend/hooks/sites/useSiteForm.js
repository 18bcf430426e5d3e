import { useMemo, useState } from 'react';
import { applyExchangeRate } from '@/domain/profit/costs';
import {
  changeDraftCurrency,
  changeDraftPrice,
  createSiteDraft,
  parseSiteForm,
} from '@/domain/sites/siteForm';
import { upsertSite } from '@/domain/sites/sites';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useGuardedForm } from '@/hooks/ui/useGuardedForm';
import { useSites } from './useSites';

function describeDeletion({ name }) {
  return {
    icon: 'trash',
    title: `Delete ${name}?`,
    message: 'Its machines keep their costs, and go back to your default electricity price.',
    confirmLabel: 'Delete',
  };
}

/**
 * Holds the state of the site editor.
 * @param {{ siteId?: string, suggestion?: { name: string, machineIds: string[] } }} parameters
 *   Without `siteId` the form creates a site. `suggestion` prefills it.
 */
export function useSiteForm({ siteId, suggestion }) {
  const { stores, services } = useRuntime();
  const sites = useSites();
  const [savedSite] = useState(() => sites.find(({ id }) => id === siteId));
  const [id] = useState(() => siteId ?? `site-${services.clock.now().getTime()}-${sites.length}`);
  const [initialDraft] = useState(() => {
    const savedDraft = createSiteDraft(savedSite);
    const machineIds = [...savedDraft.machineIds, ...(suggestion?.machineIds ?? [])];
    return { ...savedDraft, name: suggestion?.name ?? savedDraft.name, machineIds };
  });
  const [draft, setDraft] = useState(initialDraft);
  // Memoised, so that a keystroke does not render the machine rows.
  const otherSites = useMemo(() => sites.filter((site) => site.id !== id), [sites, id]);
  const { values, errorMessages, priceMessage, rateMessage } = parseSiteForm(draft, otherSites);
  const isEdited = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const guard = useGuardedForm({ isEdited, errorMessages });

  function saveSite() {
    const site = { id, ...values };
    stores.sites.setState({ items: upsertSite(sites, site) });
    stores.costs.setState((costsState) => applyExchangeRate(costsState, site));
  }

  function selectMachines(changedIds, isSelected) {
    const changedIdSet = new Set(changedIds);
    setDraft((previous) => {
      const otherIds = previous.machineIds.filter((machineId) => !changedIdSet.has(machineId));
      return { ...previous, machineIds: isSelected ? [...otherIds, ...changedIds] : otherIds };
    });
  }

  return {
    savedSite,
    otherSites,
    draft,
    priceMessage,
    rateMessage,
    getFieldProps: (name) => ({
      ...guard.getFieldProps(name),
      value: draft[name],
      onChangeText: (text) =>
        setDraft((previous) =>
          name === 'electricityPrice'
            ? changeDraftPrice(previous, text, initialDraft)
            : { ...previous, [name]: text },
        ),
    }),
    setCurrency: (currency) => setDraft(changeDraftCurrency(draft, currency, initialDraft)),
    selectMachines,
    submitForm: () => (values === null ? guard.revealErrors() : guard.commitChange(saveSite)),
    requestDeletion: () =>
      guard.requestConfirmation(describeDeletion(savedSite), () =>
        guard.commitChange(() => stores.sites.setState({ items: otherSites })),
      ),
    confirmation: guard.confirmation,
  };
}
