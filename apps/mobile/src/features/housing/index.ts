export { AgencyListingScreen } from './detail/AgencyListingScreen';
export { UserListingScreen } from './detail/UserListingScreen';
export { ListingEditorScreen } from './editor/ListingEditorScreen';
export { HousingScreen } from './list/HousingScreen';
export { ListingMapScreen } from './map/ListingMapScreen';
export { useAgencyListingQuery } from './queries';
