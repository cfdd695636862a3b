import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import { getNextKeyProps } from '../form/returnKeyProps';
import TextField from '../form/TextField';
import IconButton from '../IconButton';
import Row from '../Row';

/** Edits `guideSections[index]` of `form`. `onMove` receives the target index. */
export default function GuideSectionCard({ form, index, isLast, onMove, onRemove }) {
  const position = index + 1;
  return (
    <Card>
      <Row gap="xs">
        <AppText weight="bold" style={styles.title}>{`Section ${position}`}</AppText>
        <IconButton
          icon="arrow-up"
          label={`Move section ${position} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move section ${position} down`}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Remove section ${position}`}
          variant="danger"
          onPress={onRemove}
        />
      </Row>
      <TextField
        form={form}
        name={`guideSections.${index}.title`}
        label="Title"
        aria-label={`Title of section ${position}`}
        {...getNextKeyProps(form, `guideSections.${index}.body`)}
      />
      <TextField
        form={form}
        name={`guideSections.${index}.body`}
        label="Text"
        aria-label={`Text of section ${position}`}
        multiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
