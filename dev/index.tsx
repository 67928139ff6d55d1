import { AppRoot } from '@/components/app/AppRoot';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevRoot(): ReactElement {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
