import { isOffline } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SectionLabel from '@/components/ui/SectionLabel';
import { formatCount } from '@/domain/app/formatNumber';
import {
  findSiteOfMachine,
  formatSitePrice,
  formatSiteSize,
  MAX_SITE_COUNT,
} from '@/domain/sites/sites';
import { suggestSites } from '@/domain/sites/suggestSites';
import { useFleet } from '@/hooks/fleet/useFleet';
import { useSites } from '@/hooks/sites/useSites';

const MAX_SUGGESTION_COUNT = 8;

function SiteRow({ site, machines }) {
  const navigation = useNavigation();
  const offlineCount = machines.filter(
    (machine) => isOffline(machine) && site.machineIds.includes(machine.id),
  ).length;
  const hasOutage = offlineCount > 0;
  const captionLines = [
    hasOutage && `${formatCount(offlineCount, 'machine')} offline`,
    formatSiteSize(site.machineIds, machines),
    formatSitePrice(site),
  ];
  return (
    <ListRow
      icon={hasOutage ? 'cloud-offline' : 'location'}
      tone={hasOutage ? 'danger' : 'accent'}
      title={site.name}
      caption={captionLines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
    />
  );
}

function SuggestionRow({ suggestion: { location, name, machineIds, site } }) {
  const navigation = useNavigation();
  const parameters = { siteId: site?.id, suggestion: { name, machineIds } };
  return (
    <ListRow
      icon="location-outline"
      title={site ? `Add to ${name}` : `Add ${name}`}
      caption={`${formatCount(machineIds.length, 'machine')} in ${location}`}
      onPress={() => navigation.navigate('SiteEditor', parameters)}
    >
      <Icon name="add-circle" color="accent" size={24} />
    </ListRow>
  );
}

/** The host's sites, the ones that the machines' locations suggest, and the button for a new one. */
export default function SiteList() {
  const navigation = useNavigation();
  const sites = useSites();
  const machines = useFleet() ?? [];
  const canAddSite = sites.length < MAX_SITE_COUNT;
  const suggestions = suggestSites(sites, machines).filter(({ site }) => site || canAddSite);
  const unassignedCount = machines.filter(({ id }) => !findSiteOfMachine(sites, id)).length;
  return (
    <>
      {sites.length === 0 ? (
        <View>
          <EmptyState
            icon="location"
            title="Machines in more than one place?"
            message="A site has its own electricity price, currency and totals, and one alert when all of it goes offline."
          />
        </View>
      ) : (
        <RowGroup>
          {sites.map((site) => (
            <SiteRow key={site.id} site={site} machines={machines} />
          ))}
        </RowGroup>
      )}
      {suggestions.length > 0 && (
        <>
          <SectionLabel>Suggested by location</SectionLabel>
          <RowGroup>
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
              <SuggestionRow key={suggestion.location} suggestion={suggestion} />
            ))}
          </RowGroup>
        </>
      )}
      <Button
        variant={sites.length + suggestions.length === 0 ? 'primary' : 'secondary'}
        icon="add"
        label={canAddSite ? 'New site' : `Limit of ${MAX_SITE_COUNT} sites reached`}
        isDisabled={!canAddSite}
        onPress={() => navigation.navigate('SiteEditor')}
      />
      <AppText variant="footnote" isCentered>
        {sites.length > 0 &&
          unassignedCount > 0 &&
          `Your default price applies to ${formatCount(unassignedCount, 'machine')} without a site. `}
        Prices stay on this phone. Alerts use site names.
      </AppText>
    </>
  );
}
