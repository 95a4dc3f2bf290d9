import Sigma from 'lucide-react-native/icons/sigma';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalculationStep } from '@/format/calculationStep';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../ui/AppText';
import { DisclosureRow } from '../ui/DisclosureRow';
import { FadeInView } from '../ui/FadeInView';

interface CalculationStepsProps {
  /** Called only while the section is expanded. Undefined while there is no result. */
  listSteps: (() => CalculationStep[]) | undefined;
}

/** The "Working" section: each formula, then the same with the user's figures. */
export function CalculationSteps({ listSteps }: CalculationStepsProps): ReactElement {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <DisclosureRow
        icon={Sigma}
        title="Working"
        subtitle="For a second check"
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FadeInView style={styles.steps}>
          {!listSteps && (
            <AppText variant="caption" color="onSurfaceVariant">
              Each step appears here once there is a result.
            </AppText>
          )}
          {listSteps?.().map(({ name, expression, result }) => (
            <View key={name} accessible style={[styles.step, { borderColor: palette.outline }]}>
              <AppText
                variant="caption"
                color="onSurfaceVariant"
              >{`${name} = ${expression.formula}`}</AppText>
              <AppText variant="body">
                {`${expression.figures} = `}
                <AppText variant="bodyStrong">{result}</AppText>
              </AppText>
            </View>
          ))}
        </FadeInView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  step: { gap: 2, paddingLeft: space.md, borderLeftWidth: 2 },
});
