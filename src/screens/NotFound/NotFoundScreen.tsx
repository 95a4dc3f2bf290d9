import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { PageLayout } from '@/components/layout/PageLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconBox } from '@/components/ui/IconBox';
import { MessagePanel } from '@/components/ui/MessagePanel';

/** Shown for a link that matches no route. */
export function NotFoundScreen(): ReactElement {
  return (
    <PageLayout header={<ScreenHeader title="Cotside" subtitle="Neonatal glucose and nutrition" />}>
      <MessagePanel
        illustration={<IconBox icon={Compass} size={56} />}
        title="Page not found"
        message="That link does not lead to a page in Cotside. Your entries are unchanged."
      >
        <ActionButton label="Go to GIR" tone="primary" onPress={() => router.dismissTo('/')} />
      </MessagePanel>
    </PageLayout>
  );
}
