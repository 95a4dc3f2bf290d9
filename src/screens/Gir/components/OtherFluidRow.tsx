import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowNameField } from '@/components/clinical/RowNameField';
import { FadeInView } from '@/components/ui/FadeInView';
import { IconButton } from '@/components/ui/IconButton';
import { Separator } from '@/components/ui/Separator';
import type { OtherFluidForm } from '@/domain/gir/girForm';
import { formatOtherFluidName } from '@/format/rowNames';
import { useActions } from '@/store/StoreContext';
import { space } from '@/theme/tokens';

import { OtherFluidFields } from './OtherFluidFields';

interface OtherFluidRowProps {
  fluid: OtherFluidForm;
  index: number;
  autoFocus: boolean;
}

/** The name, rate and glucose of one other fluid. */
export const OtherFluidRow = memo(function OtherFluidRow({
  fluid,
  index,
  autoFocus,
}: OtherFluidRowProps): ReactElement {
  const { replaceRow, removeRow } = useActions().otherFluids;
  const rowName = formatOtherFluidName(fluid, index);

  return (
    <FadeInView style={styles.row}>
      {index > 0 && <Separator />}
      <View style={styles.nameLine}>
        <View style={styles.nameField}>
          <RowNameField
            defaultName={formatOtherFluidName({ label: '' }, index)}
            text={fluid.label}
            autoFocus={autoFocus}
            onChangeText={(label) => replaceRow({ ...fluid, label })}
          />
        </View>
        <View style={styles.removeButton}>
          <IconButton
            accessibilityLabel={`Remove ${rowName}`}
            icon={Trash}
            onPress={() => removeRow(fluid.id, rowName)}
          />
        </View>
      </View>
      <OtherFluidFields fluid={fluid} rowName={rowName} />
    </FadeInView>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.lg },
  nameLine: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  nameField: { flex: 1 },
  removeButton: { marginBottom: space.xs },
});
