import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DisclaimerNotice } from '@/components/clinical/DisclaimerNotice';
import { AppText } from '@/components/ui/AppText';
import { DisclosureRow } from '@/components/ui/DisclosureRow';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { TitledPanel } from '@/components/ui/TitledPanel';

/** The link to the formulas, the privacy statement, the disclaimer and the version. */
export function AboutSection(): ReactElement {
  return (
    <>
      <TitledPanel title="About" icon={Info}>
        <DisclosureRow
          icon={BookOpen}
          title="Formulas and references"
          subtitle="Every formula, threshold and source"
          onPress={() => router.navigate('/formulas')}
        />
        <Separator />
        <ListRow
          icon={Lock}
          title="Nothing leaves this device"
          subtitle="No account, no tracking, works offline"
        />
      </TitledPanel>
      <DisclaimerNotice />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.version}>
        Cotside {Constants.expoConfig?.version}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
