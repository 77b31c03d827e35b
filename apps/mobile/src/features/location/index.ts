export { CitySelect } from './CitySelect';
export { LocateButton } from './LocateButton';
export { LocationLabel } from './LocationLabel';
export { LocationPickerScreen } from './LocationPickerScreen';
export { useLocationRequest } from './use-location-request';
export { useMapCenter } from './use-map-center';
