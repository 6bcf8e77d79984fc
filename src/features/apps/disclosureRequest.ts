import type { GuardDialogs } from '../../services/ports';
import { createDialogChannel } from './dialogChannel';

export const disclosureChannel = createDialogChannel<null, boolean>(false);

export const presentAccessibilityDisclosure: GuardDialogs['presentAccessibilityDisclosure'] = () =>
  disclosureChannel.presentDialog(null);
