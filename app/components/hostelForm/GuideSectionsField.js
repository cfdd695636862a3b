import { MAX_GUIDE_SECTIONS } from '@bunkside/rules/hostels.js';
import { useFieldArray } from 'react-hook-form';
import { confirmAction } from '../../services/confirm';
import Button from '../Button';
import Chip from '../Chip';
import Row from '../Row';
import GuideSectionCard from './GuideSectionCard';

const SUGGESTED_TITLES = ['Breakfast', 'Quiet hours', 'Kitchen', 'Laundry', 'Luggage storage'];

export default function GuideSectionsField({ form }) {
  const {
    fields: sections,
    append,
    move,
    remove,
  } = useFieldArray({ control: form.control, name: 'guideSections' });
  const unusedTitles = SUGGESTED_TITLES.filter(
    (title) => !sections.some((section) => section.title === title),
  );

  function addSection(title) {
    append(
      { title, body: '' },
      { focusName: `guideSections.${sections.length}.${title ? 'body' : 'title'}` },
    );
  }

  async function removeSection(index) {
    const hasText = form.getValues(`guideSections.${index}.body`) !== '';
    if (!hasText || (await confirmRemoval())) remove(index);
  }

  return (
    <>
      {sections.map(({ id }, index) => (
        <GuideSectionCard
          key={id}
          form={form}
          index={index}
          isLast={index === sections.length - 1}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => removeSection(index)}
        />
      ))}
      {sections.length < MAX_GUIDE_SECTIONS && (
        <>
          <Button label="Add a section" icon="plus" variant="secondary" onPress={() => addSection('')} />
          <Row wrap>
            {unusedTitles.map((title) => (
              <Chip
                key={title}
                label={title}
                icon="plus"
                aria-label={`Add ${title}`}
                onPress={() => addSection(title)}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}

function confirmRemoval() {
  return confirmAction({
    title: 'Remove this section?',
    message: 'Its text will be gone once you save.',
    confirmLabel: 'Remove',
    destructive: true,
  });
}
