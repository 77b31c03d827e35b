import type { Schemas } from '@jianlin/api-schema';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  DriverCardButton,
  InfoRow,
  MapPreview,
  openReport,
  PhoneRow,
  PosterContactBar,
  useStartNavigation,
} from '@/components';
import { Button, ListCard, Section, SectionCard, showActionSheet, Text } from '@/design-system';
import { useCatalog } from '@/services/catalog';
import { useSavedLocation } from '@/store/user-location.store';
import { formatDistance } from '@/utils/geo';
import { joinLabels } from '@/utils/text';

import { ListingCard } from '../list/ListingCard';
import type { ListingSummary } from '../listing';
import { useAgencyListingQuery, useListingsQuery } from '../queries';
import { ListingDetail } from './ListingDetail';

const SIMILAR_LISTING_COUNT = 3;

export function AgencyListingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAgencyListingQuery(id);

  return (
    <ListingDetail
      id={id}
      query={query}
      renderFooter={({ agentName, agentPhone }) => (
        <PosterContactBar contact={{ name: agentName ?? '经纪人', phone: agentPhone, isMasked: false }} />
      )}
      onOpenMenu={({ summary }) => showMenu(summary)}
    >
      {(listing) => (
        <>
          {listing.address || listing.buildingName || listing.summary.location ? (
            <LocationCard listing={listing} />
          ) : null}
          <ListCard>
            <InfoRow icon="business-outline">
              <Text>{joinLabels(listing.agencyName ?? '合作中介', listing.agentName)}</Text>
              <Text variant="caption" color="foreground-muted">
                房源信息由合作中介提供，以实地看房为准
              </Text>
            </InfoRow>
            <PhoneRow phone={listing.agentPhone} />
          </ListCard>
          <SimilarListings listing={listing.summary} />
        </>
      )}
    </ListingDetail>
  );
}

function showMenu({ id, title }: ListingSummary): void {
  showActionSheet('更多操作', [
    {
      title: '举报房源',
      icon: 'flag-outline',
      onPress: () => openReport({ targetType: 'agency_listing', targetId: id, title }),
    },
  ]);
}

function LocationCard({
  listing: { summary, buildingName, address },
}: {
  listing: Schemas['AgencyListing'];
}): ReactElement {
  const area = useCatalog().findArea(summary.property.areaId);
  const distance = formatDistance(useSavedLocation(), summary.location);
  const startNavigation = useStartNavigation();
  const destination = summary.location && { name: buildingName ?? summary.title, location: summary.location };

  return (
    <SectionCard title="位置" action={<DriverCardButton type="agency_listing" id={summary.id} />}>
      <View className="gap-3">
        {destination && <MapPreview destination={destination} onPress={() => startNavigation(destination)} />}
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text selectable>{joinLabels(buildingName, address) || area?.city.name}</Text>
            <Text variant="caption" color="foreground-muted">
              {joinLabels(area?.name, distance && `距你 ${distance}`)}
            </Text>
          </View>
          {destination && (
            <Button
              size="small"
              variant="secondary"
              icon="navigate"
              label="导航"
              onPress={() => startNavigation(destination)}
            />
          )}
        </View>
      </View>
    </SectionCard>
  );
}

/** A suggestion only, so it shows nothing while it loads or after a failure. */
function SimilarListings({ listing: { id, property } }: { listing: ListingSummary }): ReactElement | null {
  const query = useListingsQuery({
    source: 'agency',
    deal: property.deal,
    propertyType: property.type,
    areaIds: [property.areaId],
    bedrooms: [],
    limit: SIMILAR_LISTING_COUNT + 1,
  });
  const others = query.data?.pages[0]?.items.filter((other) => other.id !== id) ?? [];
  if (others.length === 0) return null;

  return (
    <Section title="同区还有这些">
      <View className="gap-3">
        {others.slice(0, SIMILAR_LISTING_COUNT).map((other) => (
          <ListingCard key={other.id} listing={other} />
        ))}
      </View>
    </Section>
  );
}
