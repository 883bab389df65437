import { screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { createBlankProductValues } from '../../../domain/forms/productForm';
import * as fieldModule from '../forms/Field';
import { ProductForm } from './ProductForm';

/** Wraps every Field in a Profiler, and returns the set that collects the labels of those that render. */
function profileFields() {
  const renderedLabels = new Set<string>();
  const { Field } = fieldModule;
  jest.spyOn(fieldModule, 'Field').mockImplementation(props => (
    <Profiler
      id={props.label ?? 'unlabeled'}
      onRender={id => renderedLabels.add(id)}
    >
      <Field {...props} />
    </Profiler>
  ));
  return renderedLabels;
}

const renderedLabels = profileFields();

it.each(['Title', 'Price', 'Stock'])(
  're-renders only %s while typing in it',
  async label => {
    const { user, runtime } = await renderComponent(
      <ProductForm
        title="New product"
        defaultValues={createBlankProductValues('EUR')}
        onSaved={jest.fn()}
      />,
    );
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
    renderedLabels.clear();

    await user.type(screen.getByLabelText(label), '123');

    expect([...renderedLabels]).toEqual([label]);
  },
);
