import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { ApiError } from '../../../data/api/ApiError';
import { createTextSchema } from '../../../domain/forms/fieldSchemas';
import { countryOptions } from '../../../domain/regions';
import { Button } from '../common';
import {
  FormScreen,
  SelectField,
  submitForm,
  TextField,
  useSchemaForm,
} from '.';

const schema = z.object({
  title: createTextSchema({ minLength: 1, maxLength: 80 }),
  country: z.string(),
});

function ExampleForm({
  onSave,
}: {
  onSave(values: z.output<typeof schema>): unknown;
}) {
  const form = useSchemaForm(schema, { title: '', country: 'DE' });
  return (
    <FormScreen
      title="Example"
      control={form.control}
      footer={
        <Button
          label="Save"
          onPress={() => submitForm(form, values => onSave(values))}
        />
      }
    >
      <TextField control={form.control} name="title" label="Title" />
      <SelectField
        control={form.control}
        name="country"
        label="Country"
        options={countryOptions}
      />
    </FormScreen>
  );
}

async function submitWithFieldErrors(fieldErrors: Record<string, string>) {
  const error = new ApiError(422, {
    code: 'invalid_input',
    message: 'Refused.',
    fieldErrors,
  });
  const { user } = await renderComponent(
    <ExampleForm onSave={() => Promise.reject(error)} />,
  );
  await user.fillField('Title', 'Tee');
  await user.pressButton('Save');
}

it('flags an invalid field', async () => {
  const { user } = await renderComponent(<ExampleForm onSave={jest.fn()} />);

  await user.pressButton('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

it.each([
  [
    'one of its fields',
    { title: 'This title is taken.' },
    'This title is taken.',
  ],
  [
    'a field that it lacks',
    { timeZone: 'Unknown time zone.' },
    'Unknown time zone.',
  ],
  ['no field', {}, 'Refused.'],
])('shows a server error for %s', async (_, fieldErrors, expectedMessage) => {
  await submitWithFieldErrors(fieldErrors);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the values after a server error', async () => {
  await submitWithFieldErrors({});
  await screen.findByText('Refused.');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tee');
});

it('disables the back gesture during a submit', async () => {
  const { user } = await renderComponent(
    <ExampleForm onSave={() => new Promise(() => {})} />,
  );
  await user.fillField('Title', 'Tee');

  await user.pressButton('Save');

  expect(screen.UNSAFE_queryByProps({ gestureEnabled: false })).not.toBeNull();
});

it('finds an option without its accent', async () => {
  const { user } = await renderComponent(<ExampleForm onSave={jest.fn()} />);

  await user.pressButton('Country: Germany');
  await user.fillField('Search', 'reunion');
  await user.chooseOption('Réunion');

  expect(
    screen.getByRole('button', { name: 'Country: Réunion' }),
  ).toBeOnTheScreen();
});

it('closes the sheet after an option is chosen', async () => {
  const { user } = await renderComponent(<ExampleForm onSave={jest.fn()} />);

  await user.pressButton('Country: Germany');
  await user.chooseOption('Albania');

  await waitFor(() =>
    expect(screen.queryByLabelText('Search')).not.toBeOnTheScreen(),
  );
});
