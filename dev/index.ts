import { registerRootComponent } from 'expo';

import { PreviewRoot } from './components/PreviewRoot';

registerRootComponent(PreviewRoot);
