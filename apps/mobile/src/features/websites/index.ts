export { LinkCheckScreen } from './link-check/LinkCheckScreen';
export { WebsitesScreen } from './WebsitesScreen';
