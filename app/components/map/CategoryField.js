import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { PLACE_CATEGORY_STYLES } from '../../constants/map';
import Chip from '../Chip';
import FieldFrame from '../form/FieldFrame';

export default function CategoryField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  return (
    <FieldFrame label="Category" error={fieldState.error?.message}>
      <View style={styles.chips}>
        {Object.entries(PLACE_CATEGORY_STYLES).map(([category, { label, icon }]) => (
          <Chip
            key={category}
            variant="choice"
            label={label}
            icon={icon}
            selected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
