import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Separator } from '@/components/ui/Separator';
import { TitledPanel } from '@/components/ui/TitledPanel';
import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import type { Rule } from '../rules';

interface RulePanelProps {
  title: string;
  icon: LucideIcon;
  introduction: string;
  rules: readonly Rule[];
}

/** A card that lists named limits with their values. */
export function RulePanel({ title, icon, introduction, rules }: RulePanelProps): ReactElement {
  const { isNarrow } = useLayout();

  return (
    <TitledPanel title={title} icon={icon}>
      <AppText variant="detail" color="onSurfaceVariant" style={styles.item}>
        {introduction}
      </AppText>
      {rules.map(({ name, value, basis }) => (
        <Fragment key={name}>
          <Separator />
          <View accessible style={[styles.item, !isNarrow && styles.row]}>
            <View style={!isNarrow && styles.name}>
              <AppText variant="detail">{name}</AppText>
              {basis !== undefined && (
                <AppText variant="footnote" color="onSurfaceVariant">
                  {basis}
                </AppText>
              )}
            </View>
            <AppText variant="control">{value}</AppText>
          </View>
        </Fragment>
      ))}
    </TitledPanel>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, width: 0 },
});
