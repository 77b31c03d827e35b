export { ClaimShopScreen } from './ClaimShopScreen';
export { EditShopScreen } from './EditShopScreen';
export { FindShopScreen } from './FindShopScreen';
export { MyShopsScreen } from './MyShopsScreen';
export { OnboardShopScreen } from './OnboardShopScreen';
export { OwnershipCard } from './OwnershipCard';
export { ShopPinScreen } from './ShopPinScreen';
