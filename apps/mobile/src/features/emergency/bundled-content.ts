// The server's launch content is compiled into the app, so that this screen needs no network and no second copy.
import contacts from '../../../../../server/content/emergency-contacts.json';
import lostDocumentsGuide from '../../../../../server/content/guides/lost-documents.json';
import policeHelpGuide from '../../../../../server/content/guides/police-help.json';

export const EMERGENCY_CONTACTS = contacts;

/** The steps and the warnings of both guides, in their order. */
export const EMERGENCY_BLOCKS = [...policeHelpGuide.blocks, ...lostDocumentsGuide.blocks].filter(
  (block) => block.type === 'steps' || block.type === 'notice',
);
