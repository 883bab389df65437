import { screen } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useSchemaForm } from './useSchemaForm';

const noteSchema = z.object({ note: z.string() });

function NoteSheet({ onClose }: { onClose(): void }) {
  const { control } = useSchemaForm(noteSchema, { note: '' });
  return (
    <FormSheet
      title="Add a note"
      control={control}
      footer={null}
      onClose={onClose}
    >
      <TextField control={control} name="note" label="Note" />
    </FormSheet>
  );
}

async function closeSheetWithText(text: string) {
  const onClose = jest.fn();
  const { user } = await renderComponent(<NoteSheet onClose={onClose} />);
  await user.fillField('Note', text);
  await user.pressButton('Close');
  return { user, onClose };
}

it('closes without confirmation when nothing was entered', async () => {
  const { onClose } = await closeSheetWithText('');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps the text when the user continues editing', async () => {
  const { user } = await closeSheetWithText('Torn seam');

  await user.pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Torn seam')).toBeOnTheScreen();
});

it('closes when the user discards the text', async () => {
  const { user, onClose } = await closeSheetWithText('Torn seam');

  await user.pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});
