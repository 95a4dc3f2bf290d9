import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { DEVICE_SERVICES } from '@/services/deviceServices';

export { CrashScreen as ErrorBoundary } from '@/screens/Crash/CrashScreen';

/** The composition root: the only module that selects the services' implementations. */
export default function RootLayout(): ReactElement {
  return <AppRoot services={DEVICE_SERVICES} />;
}
