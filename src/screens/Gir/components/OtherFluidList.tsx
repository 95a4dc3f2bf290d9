import Plus from 'lucide-react-native/icons/plus';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Separator } from '@/components/ui/Separator';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { createOtherFluid } from '@/domain/gir/girForm';
import { MAX_OTHER_FLUID_COUNT } from '@/domain/limits';
import { useActions, useAppSelector } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { OtherFluidRow } from './OtherFluidRow';

/** The other fluids in the line, and the switch that counts them within the typed volume. */
export function OtherFluidList(): ReactElement {
  const fluids = useAppSelector((state) => state.gir.otherFluids);
  const isSwitchOn = useAppSelector((state) => state.gir.volumeIncludesOtherFluids);
  const { addOtherFluid, updateGir } = useActions();
  const [addedId, setAddedId] = useState<string | null>(null);
  const isFull = fluids.length >= MAX_OTHER_FLUID_COUNT;

  function addFluid(): void {
    const fluid = createOtherFluid(nanoid());
    setAddedId(fluid.id);
    addOtherFluid(fluid);
  }

  return (
    <View>
      <View style={[styles.section, styles.header]}>
        <AppText variant="bodyMedium" style={styles.title}>
          {'Other fluids in line  '}
          <AppText variant="unit" color="onSurfaceVariant">
            {fluids.length > 0 ? fluids.length : 'None'}
          </AppText>
        </AppText>
        <ActionButton
          label="Add"
          accessibilityLabel="Add other fluid"
          icon={Plus}
          tone="plain"
          shape="pill"
          disabled={isFull}
          onPress={addFluid}
        />
      </View>
      {isFull && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.limitNote}>
          {`The limit is ${MAX_OTHER_FLUID_COUNT} other fluids. Remove one to add another.`}
        </AppText>
      )}
      {fluids.map((fluid, index) => (
        <OtherFluidRow
          key={fluid.id}
          fluid={fluid}
          index={index}
          autoFocus={fluid.id === addedId}
        />
      ))}
      {fluids.length > 0 && (
        <>
          <Separator />
          <View style={styles.section}>
            <SwitchRow
              label="Volume includes other fluids"
              value={isSwitchOn}
              onChange={(volumeIncludesOtherFluids) => updateGir({ volumeIncludesOtherFluids })}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  limitNote: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
